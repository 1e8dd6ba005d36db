const isDismissal = (error: unknown) => error instanceof Error && error.name === 'AbortError';

/** Many browsers have no share sheet, and there the link goes to the clipboard. */
export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  try {
    await navigator.share({ title, url });
    return 'offered';
  } catch (error) {
    if (isDismissal(error)) return 'offered';
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
}
