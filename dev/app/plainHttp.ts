/** The sample portals have no certificate, and Expo Go asks for none. */
export const allowsPlainHttp = true;
