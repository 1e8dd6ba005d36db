import { expect } from '@playwright/test';
import axe from 'axe-core';

export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const faults = () =>
    page.evaluate(async () => {
      const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
      const { violations } = await window.axe.run({ runOnly });
      return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    });
  // Text that is still fading in has too little contrast.
  await expect.poll(faults).toEqual([]);
}
