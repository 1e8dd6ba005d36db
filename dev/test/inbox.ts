import { setTimeout as sleep } from 'node:timers/promises';
import { currentStack } from '../stack/environment';
import { loopbackOrigin } from '../stack/project';

const api = (path) => fetch(`${loopbackOrigin(currentStack().ports.inbox)}/api/${path}`);

/** What the local SMTP server has received for an address, oldest first. */
export async function mailTo(address) {
  const all = await (await api('email')).json();
  return all
    .filter((mail) => mail.to.some((recipient) => recipient.address === address))
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
}

/** Runs `action`, and gives the mail that it causes. */
export async function mailAfter(address, action) {
  const earlier = new Set((await mailTo(address)).map((mail) => mail.id));
  await action();
  for (let attempt = 0; attempt < 200; attempt++) {
    const mail = (await mailTo(address)).find(({ id }) => !earlier.has(id));
    if (mail) return mail;
    await sleep(200);
  }
  throw new Error(`No mail reached ${address}`);
}

/** The message as it was sent, with every header. */
export async function sourceOf(mail) {
  return (await api(`email/${mail.id}/source`)).text();
}
