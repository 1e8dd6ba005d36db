import { MINUTE } from '@vrelo/core';
import { expect } from './fixtures';

export const END = "You've reached the end";
export const OFFLINE = 'Offline – showing saved copy';
export const NO_NEWS = 'No news yet. Check your connection.';

export const chips = (page) => page.getByRole('tablist', { name: 'Categories' }).getByRole('tab');
export const chip = (page, name) => chips(page).filter({ hasText: name });
export const chosenChip = (page) => chips(page).and(page.getByRole('tab', { selected: true }));

export async function expectChosen(page, name) {
  await expect(chosenChip(page)).toHaveAccessibleName(name);
  await expect(page.getByRole('tabpanel', { name })).toBeInViewport({ ratio: 0.99 });
}

export async function choose(page, name) {
  await chip(page, name).click();
  await expectChosen(page, name);
}

/** The list that the reader sees. Others stay mounted, hidden from screen readers. */
export const shownList = (page) =>
  page.locator('[data-testid=story-list]:not([aria-hidden=true] *)');

export const headline = (page, title) => shownList(page).getByText(title, { exact: true });

export const scrollOffset = (page) => shownList(page).evaluate((list) => list.scrollTop);

/** Scrolls, and waits until the list has drawn the same rows for several frames. */
export function scrollBy(page, distance) {
  return shownList(page).evaluate(async (list, top) => {
    list.scrollBy({ top });
    for (let still = 0, before; still < 10; still++) {
      await new Promise(requestAnimationFrame);
      const drawn = `${list.scrollTop} ${list.scrollHeight} ${list.textContent}`;
      if (drawn !== before) [still, before] = [0, drawn];
    }
  }, distance);
}

/** The headlines on screen, top to bottom, which is not their order in the document. */
export function headlinesInView(page) {
  return shownList(page).evaluate((list) => {
    const frame = list.getBoundingClientRect();
    return [
      ...list.querySelectorAll('[data-testid=article-title]:not([data-testid=top-stories] *)'),
    ]
      .map((node) => ({ title: node.textContent, y: Math.round(node.getBoundingClientRect().y) }))
      .filter(({ y }) => y >= frame.top && y < frame.bottom)
      .sort((a, b) => a.y - b.y);
  });
}

/** Reads down the list until `text` is on screen, and returns the headlines passed on the way. */
export async function readDownTo(page, text) {
  const passed = [];
  await expect(async () => {
    const titles = (await headlinesInView(page)).map(({ title }) => title);
    passed.push(...titles.slice(titles.indexOf(passed.at(-1)) + 1));
    const offset = await scrollOffset(page);
    await scrollBy(page, 500);
    expect(await scrollOffset(page)).toBe(offset);
    expect(await shownList(page).getByText(text, { exact: true }).isVisible()).toBe(true);
  }).toPass({ intervals: [0], timeout: MINUTE });
  return passed;
}

/** Scrolls on until the headline is on screen, through as many pages as that takes. */
export async function scrollDownTo(page, title) {
  await expect(async () => {
    await scrollBy(page, 500);
    expect((await headlinesInView(page)).map((row) => row.title)).toContain(title);
  }).toPass({ intervals: [0], timeout: MINUTE });
}

/** A real touch, which a mouse drag is not. */
export async function drag(page, from, to) {
  const steps = 12;
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  for (let step = 1; step <= steps; step++) {
    const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / steps;
    await touch('touchMove', [{ x: along('x'), y: along('y') }]);
  }
  await touch('touchEnd', []);
}

/** Lets the app's next check for news fall due. Needs `page.clock.install()` before loading. */
export const passAMinute = (page) => page.clock.fastForward(MINUTE);

export const PAGE_QUERIES = /:runQuery/;

/** Collects "sport" for each request of that list's first page, and "sport+" for a later one. */
export function recordPageRequests(page) {
  const requests = [];
  page.on('request', (request) => {
    const name = PAGE_QUERIES.test(request.url()) && pageAskedBy(request);
    if (name) requests.push(name);
  });
  return requests;
}

function pageAskedBy(request) {
  const { from, where, startAt } = JSON.parse(request.postData()).structuredQuery;
  if (from[0].collectionId !== 'articles') return null;
  return `${where?.fieldFilter.value.stringValue ?? 'latest'}${startAt ? '+' : ''}`;
}

/** Holds back the answers for one page, named as above, until the returned function is called. */
export async function holdPage(page, name) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(PAGE_QUERIES, async (route) => {
    if (pageAskedBy(route.request()) === name) await released;
    await route.continue();
  });
  return release;
}

export function storePreferences(page, data) {
  return page.addInitScript(
    (record) => localStorage.setItem('vrelo/preferences', record),
    JSON.stringify({ version: 1, data }),
  );
}
