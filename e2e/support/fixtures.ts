import { test as base, expect } from '@playwright/test';
import { skipExplainer } from '../../dev/push/skipExplainer';
import { clearStack } from '../../dev/stack/clearStack';

export { expect };

/** The browser itself reports every request that a test makes fail. */
const FAILED_REQUEST = /^Failed to load resource/;

function collectComplaints(context, complaints) {
  context.on('weberror', (error) => complaints.push(String(error.error().stack)));
  context.on('console', (message) => {
    const isComplaint = ['warning', 'error'].includes(message.type());
    if (isComplaint && !FAILED_REQUEST.test(message.text())) complaints.push(message.text());
  });
}

export const test = base.extend({
  /** Devices start past the first launch's explainer, unless a test sets this. */
  showsExplainer: [false, { option: true }],

  /** Every test starts on an empty backend, and fails on a warning in the browser's console. */
  complaints: [
    async ({ context, showsExplainer }, provide) => {
      await clearStack();
      if (!showsExplainer) await skipExplainer(context);
      const complaints = [];
      collectComplaints(context, complaints);
      await provide(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a page that shares no storage with the others: another device. */
  newDevice: async ({ browser, complaints, showsExplainer }, provide) => {
    const contexts = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      if (!showsExplainer) await skipExplainer(context);
      collectComplaints(context, complaints);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
