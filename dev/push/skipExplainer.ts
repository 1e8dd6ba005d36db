import type { BrowserContext } from '@playwright/test';

/** Starts the app as if the reader had answered the first launch's explainer with "Not now". */
export async function skipExplainer(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    // A blank page has no storage.
    if (origin === 'null') return;
    const key = 'vrelo/pushes';
    const data = { permission: 'postponed', pushBreaking: false, pushTopics: false };
    if (!localStorage.getItem(key)) localStorage.setItem(key, JSON.stringify({ version: 1, data }));
  });
}
