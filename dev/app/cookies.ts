/** Expo Go lacks the cookie library's native code. */
export const clearCookies = () => Promise.resolve();
