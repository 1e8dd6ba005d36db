/** Portals open in the reader's own browser, whose cookies are not the app's. */
export const clearCookies = () => Promise.resolve();
