export const isExemptOrigin = (origin: string) => origin === process.env.VRELO_PORTALS_ORIGIN;
