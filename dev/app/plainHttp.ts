/** The sample portals have no certificate, and neither Expo Go nor a debug build asks for one. */
export const allowsPlainHttp = true;
