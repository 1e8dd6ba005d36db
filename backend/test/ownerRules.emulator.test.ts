import {
  DIGEST_HOURS,
  languageSchema,
  MINUTE,
  SUMMARY_MAX_LENGTH,
  TITLE_MAX_LENGTH,
  URL_MAX_LENGTH,
} from '@vrelo/core';
import {
  deleteField,
  doc,
  setDoc,
  Timestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { db } from '../src/db/firestore';
import { aFollow, aProfile, aRemoval, aSave, clientOf, isAllowed, loadRules } from './ruleClients';

const client = clientOf('amra');
const profile = doc(client, 'users/amra');
const save = doc(profile, 'saved/one');
const follow = doc(profile, 'followed/one');

const urlOf = (length) => 'https://example.com/'.padEnd(length, 'a');
const withArticle = (fields) => aSave({ article: { ...aSave().article, ...fields } });

async function expectEach(verdict, write, ref, attempts) {
  for (const data of attempts)
    expect(await isAllowed(write(ref, data)), JSON.stringify(data).slice(0, 2000)).toBe(verdict);
}

beforeAll(loadRules);
beforeEach(async () => {
  await db.doc(profile.path).set(aProfile('amra'));
});

test('an owner changes the digest, its hour, the time zone and the language', async () => {
  await expectEach(true, updateDoc, profile, [
    { digestEnabled: true },
    ...DIGEST_HOURS.map((digestHour) => ({ digestHour })),
    ...languageSchema.options.map((language) => ({ language })),
    ...['UTC', 'Etc/GMT+5', 'America/Port-au-Prince', 'America/Argentina/Buenos_Aires'].map(
      (timezone) => ({ timezone }),
    ),
  ]);
});

test('an owner writes no role, plan, address or value out of range', async () => {
  await expectEach(false, updateDoc, profile, [
    { role: 'editor' },
    { plan: 'premium' },
    { digestHour: 8, role: 'editor' },
    { email: 'drugi@example.com' },
    { email: deleteField() },
    { emailVerified: false },
    { userId: 'boris' },
    ...[5, 11, 7.5, '7', null, deleteField()].map((digestHour) => ({ digestHour })),
    { digestEnabled: 'yes' },
    { language: 'de' },
    ...[-1, 1.5, 1e15, '7', null].map((changedAt) => ({ changedAt })),
    ...['', 1, 'A'.repeat(65), 'Europe/Sarajevo\n<b>'].map((timezone) => ({ timezone })),
  ]);
  expect((await db.doc(profile.path).get()).data()).toEqual(aProfile('amra'));
});

test('a change of settings that arrives late cannot undo a later one', async () => {
  await updateDoc(profile, { digestHour: 9, changedAt: 2 });
  await expectEach(false, updateDoc, profile, [
    { digestHour: 8, changedAt: 1 },
    { changedAt: deleteField() },
  ]);
  // Release 1.0 sends no stamp.
  await expectEach(true, updateDoc, profile, [{ digestHour: 6 }, { digestHour: 7, changedAt: 3 }]);
});

test('an unverified address can neither verify itself nor take the digest', async () => {
  await db.doc(profile.path).update({ emailVerified: false });
  await expectEach(false, updateDoc, profile, [{ emailVerified: true }, { digestEnabled: true }]);
});

test('the largest article that the server stores can be saved, twenty at a time', async () => {
  const url = urlOf(URL_MAX_LENGTH);
  const largest = {
    title: 'Ж'.repeat(TITLE_MAX_LENGTH),
    summary: 'č'.repeat(SUMMARY_MAX_LENGTH),
    url,
    imageUrl: url,
    videoUrl: url,
    topicId: 't'.repeat(64),
  };
  const batch = writeBatch(client);
  for (let count = 0; count < 20; count++) {
    const article = { ...aSave().article, ...largest, id: `a${count}` };
    batch.set(doc(save.parent, article.id), aSave({ article }));
  }
  expect(await isAllowed(batch.commit())).toBe(true);
});

test('an oversized or misshapen save is refused, whichever field holds the excess', async () => {
  const excess = urlOf(URL_MAX_LENGTH + 1);
  const { summary, ...withoutSummary } = aSave().article;
  await expectEach(false, setDoc, save, [
    withArticle({ title: 'a'.repeat(TITLE_MAX_LENGTH + 1) }),
    withArticle({ summary: 'a'.repeat(SUMMARY_MAX_LENGTH + 1) }),
    withArticle({ summary: [excess] }),
    withArticle({ id: 'another' }),
    withArticle({ url: 'javascript:alert(1)' }),
    aSave({ article: { ...withoutSummary, notes: summary } }),
    ...[...Object.keys(aSave().article), 'notes'].map((field) => withArticle({ [field]: excess })),
    ...[...Object.keys(aSave().source), 'notes'].map((field) =>
      aSave({ source: { ...aSave().source, [field]: excess } }),
    ),
    ...[...Object.keys(aSave()), 'plan'].map((field) => aSave({ [field]: excess })),
    aSave({ deleted: true }),
    aRemoval({ deleted: excess }),
    aRemoval({ deleted: false }),
  ]);
  await expectEach(false, setDoc, doc(save.parent, 'a'.repeat(65)), [aRemoval()]);
});

test('a follow holds a title and nothing more', async () => {
  await expectEach(false, setDoc, follow, [
    aFollow({ title: 'a'.repeat(TITLE_MAX_LENGTH + 1) }),
    aFollow({ role: 'editor' }),
    aFollow({ deleted: true }),
    aSave(),
  ]);
});

test.each([
  ['save', save, aSave],
  ['follow', follow, aFollow],
])(
  'a %s yields only to a later action, or to a removal at the same time',
  async (_name, ref, add) => {
    const actedAt = Date.now() - MINUTE;
    await expectEach(true, setDoc, ref, [add({ actedAt })]);
    await expectEach(false, setDoc, ref, [
      aRemoval({ actedAt: actedAt - 1 }),
      aRemoval({ actedAt: actedAt + 10 * MINUTE }),
      aRemoval({ syncedAt: Timestamp.fromMillis(actedAt) }),
    ]);
    await expectEach(true, setDoc, ref, [aRemoval({ actedAt })]);
    await expectEach(false, setDoc, ref, [add({ actedAt })]);
    await expectEach(true, setDoc, ref, [add({ actedAt: actedAt + 1 })]);
  },
);
