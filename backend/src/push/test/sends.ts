import { randomBytes, randomUUID } from 'node:crypto';
import { NOW } from '../../../../core/test/builders';
import { aDraft } from '../../../test/drafts';
import { refs } from '../../db/refs';
import { storeDrafts } from '../../news/storeDrafts';
import { saveDevice } from '../deviceRecords';
import { someSettings } from './builders';

export const aSecret = () => randomBytes(32).toString('hex');

export async function register(
  settings,
  { secret = aSecret(), now = NOW, caller = randomUUID() } = {},
) {
  const uid = settings?.userId ?? null;
  await saveDevice(
    { secret, settings: settings && someSettings(settings), caller, uid },
    now,
    aSender(),
  );
  return secret;
}

/** Keeps what it is given. `afterBatch` runs once a batch has left, and may throw, as in a crash. */
export function aSender({ outcomeFor = () => 'accepted', afterBatch = () => undefined } = {}) {
  const messages = [];
  let batches = 0;
  return {
    messages,
    tokens: () => messages.map(({ token }) => token).sort(),
    async send(batch) {
      messages.push(...batch);
      await afterBatch(++batches);
      return batch.map(({ token }) => outcomeFor(token));
    },
  };
}

export async function storeArticles(count, fields = {}) {
  const drafts = Array.from({ length: count }, () => aDraft(fields));
  await storeDrafts(drafts, NOW);
  return drafts.map(({ id }) => id);
}

export const stored = async (name) => (await refs[name].get()).docs.map((doc) => doc.data());
