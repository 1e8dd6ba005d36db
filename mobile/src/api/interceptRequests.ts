/** Auth's check of its stored user at launch, and the renewal of that user's token. */
const SESSION_CHECK = /googleapis\.com\/v1\/(accounts:lookup|token)\?/;
const SESSION_ENDED = /USER_NOT_FOUND|USER_DISABLED|TOKEN_EXPIRED|INVALID_REFRESH_TOKEN/;

/**
 * Wraps the global `fetch`, which Firebase's SDKs post through and offer no hook for.
 *
 * At launch, Auth erases its user on any error but a lost connection, even a 503. So every error
 * that does not say that the session has ended is made to look like one.
 */
export function interceptRequests(onAnswer: (sentAt: number) => void): void {
  const send = globalThis.fetch;
  globalThis.fetch = async (url, options) => {
    const sentAt = Date.now();
    const response = await send(url, options);
    // No cache answers a POST.
    if (options?.method === 'POST') onAnswer(sentAt);

    const isFailedCheck = !response.ok && typeof url === 'string' && SESSION_CHECK.test(url);
    if (isFailedCheck && !SESSION_ENDED.test(await response.clone().text()))
      throw new TypeError(`Auth answered ${response.status}`);
    return response;
  };
}
