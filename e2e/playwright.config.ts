import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { browserOptions } from '../dev/stack/browser';
import { enterStack, gatewayOrigin } from '../dev/stack/environment';

// Each worker loads this file before its tests import the backend, and takes a stack of its own.
const { VRELO_WORKER_STACKS = '[]', TEST_PARALLEL_INDEX } = process.env;
const stack = JSON.parse(VRELO_WORKER_STACKS)[TEST_PARALLEL_INDEX];
if (stack) enterStack(stack);

export default defineConfig({
  globalSetup: './support/startStacks.ts',
  outputDir: process.env.VRELO_RESULTS ?? '../test-results',
  workers: process.env.VRELO_STACK || availableParallelism() < 4 ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: stack && gatewayOrigin(stack),
    launchOptions: browserOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Sarajevo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
