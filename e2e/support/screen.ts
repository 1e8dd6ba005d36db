export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** On the screen that the reader sees. Others stay mounted, hidden from screen readers. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden=true] *)'));

export const toast = (page) => page.getByTestId('toast');

export const openTab = (page, name) =>
  page.getByRole('navigation').getByRole('tab', { name }).click();
