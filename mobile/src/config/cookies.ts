import CookieManager from '@preeternal/react-native-cookie-manager';

/** Signs the in-app browser out of every portal. */
export async function clearCookies(): Promise<void> {
  // It fails on an Android phone without a web view, which has no cookies either.
  await CookieManager.clearAllStores().catch(() => undefined);
}
