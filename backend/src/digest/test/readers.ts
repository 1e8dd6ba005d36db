import { HOUR } from '@vrelo/core';
import { chunk } from 'es-toolkit';
import { addSources, aDraft } from '../../../test/drafts';
import { profileRef } from '../../accounts/refs';
import { storeDrafts } from '../../news/storeDrafts';
import { db } from '../../db/firestore';
import { refs } from '../../db/refs';

/** 07:00 in Sarajevo. */
export const SEVEN = Date.parse('2027-01-08T06:00:00Z');

export const aSubscriber = (userId, fields = {}) => ({
  userId,
  email: `${userId}@citaoci.example`,
  emailVerified: true,
  digestEnabled: true,
  digestHour: 7,
  timezone: 'Europe/Sarajevo',
  language: 'bs',
  ...fields,
});

export const manySubscribers = (name, count, fields = {}) =>
  Array.from({ length: count }, (_, index) => aSubscriber(`${name}${index}`, fields));

export async function addReaders(profiles) {
  for (const some of chunk(profiles, 500)) {
    const batch = db.batch();
    for (const profile of some) batch.set(profileRef(profile.userId), profile);
    await batch.commit();
  }
}

/** Stores articles from an hour before `now`: three unrelated ones unless told otherwise. */
export async function publishBefore(now, articles = [{}, {}, {}]) {
  await addSources();
  const drafts = articles.map((fields) => aDraft({ publishedAt: now - HOUR, ...fields }));
  await storeDrafts(drafts, now);
  return drafts;
}

export const storedDigests = async () =>
  (await refs.digests.get()).docs.map((record) => record.data());
