import { idSchema, PATHS, topicSchema, type Topic } from '@vrelo/core';
import chunk from 'es-toolkit/compat/chunk';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { publicFirestore } from './backend';

/** The most values that Firestore takes in an `in` filter. */
const IDS_PER_QUERY = 30;

/** A merged topic answers with its successor. The id may come from a link, and so be anything. */
export async function fetchTopic(id: string): Promise<Topic | null> {
  if (!idSchema.safeParse(id).success) return null;
  const snapshot = await getDoc(doc(publicFirestore, PATHS.topics, id));
  const topic = topicSchema.safeParse(snapshot.data()).data ?? null;
  // The server lets nothing join a merged topic, so the chain has an end.
  return topic?.mergedInto ? fetchTopic(topic.mergedInto) : topic;
}

async function topicsAmong(ids: string[], condition: QueryConstraint): Promise<Topic[]> {
  const topics = collection(publicFirestore, PATHS.topics);
  const answers = await Promise.all(
    chunk(ids, IDS_PER_QUERY).map((some) =>
      getDocs(query(topics, where('id', 'in', some), condition, limit(IDS_PER_QUERY))),
    ),
  );
  return answers
    .flatMap(({ docs }) => docs)
    .flatMap((it) => topicSchema.safeParse(it.data()).data ?? []);
}

/** In no order, and without those that were merged. */
export const fetchTopics = (ids: string[]) => topicsAmong(ids, where('mergedInto', '==', null));

/** The successor of each of these topics that was merged. The others are not downloaded. */
export async function fetchSuccessors(ids: string[]): Promise<Map<string, Topic>> {
  const successors = new Map<string, Topic>();
  for (const { id } of await topicsAmong(ids, where('mergedInto', '!=', null))) {
    const successor = await fetchTopic(id);
    if (successor) successors.set(id, successor);
  }
  return successors;
}
