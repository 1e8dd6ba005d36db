import { HOUR } from '@vrelo/core';
import { beforeEach, expect } from 'vitest';
import { anAccountServer, pass } from './accounts';
import { Phone } from './Phone';

/** Made afresh for each test. The tablet is signed in, and the phone is not. */
export let server, phone, tablet;
beforeEach(async () => {
  server = anAccountServer();
  [phone, tablet] = [new Phone(server), new Phone(server)];
  await tablet.signIn();
});

/** Runs the steps an hour apart. */
export async function inOrder(...steps) {
  for (const step of steps) {
    pass(HOUR);
    await step();
  }
  pass(HOUR);
}

export async function expectBothToShow(ids) {
  for (const one of [tablet, phone, tablet]) await one.signIn();
  expect([phone.saved, tablet.saved]).toEqual([ids, ids]);
  expect([...phone.outbox, ...tablet.outbox]).toEqual([]);
}

/** Runs `action` once, while the answer to the phone's next call of that name is on its way. */
export function during(call, action) {
  phone.beforeAnswer = async (name) => {
    if (name !== call) return;
    phone.beforeAnswer = () => undefined;
    await action();
  };
}
