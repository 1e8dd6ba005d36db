import { topicSchema, type Topic } from '@vrelo/core';
import { db } from '../db/firestore';
import { readAll } from '../db/readAll';
import { refs } from '../db/refs';

/** In the order given, less any that no longer exists. */
export async function readTopics(ids: readonly string[]): Promise<Topic[]> {
  const targets = ids.map((id) => refs.topics.doc(id));
  return (await readAll(db, targets)).map((snapshot) => topicSchema.parse(snapshot.data()));
}
