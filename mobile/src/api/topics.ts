import { idSchema, PATHS, topicSchema, type Topic } from '@vrelo/core';
import chunk from 'es-toolkit/compat/chunk';
import { collection, doc, getDoc, getDocs, limit, query, where } from 'firebase/firestore/lite';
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

async function mergedAmong(ids: string[]): Promise<string[]> {
  const merged = query(
    collection(publicFirestore, PATHS.topics),
    where('id', 'in', ids),
    where('mergedInto', '!=', null),
    limit(IDS_PER_QUERY),
  );
  return (await getDocs(merged)).docs.map(({ id }) => id);
}

/** The successor of each of these topics that was merged. The others are not downloaded. */
export async function fetchSuccessors(ids: string[]): Promise<Map<string, Topic>> {
  const mergedIds = await Promise.all(chunk(ids, IDS_PER_QUERY).map(mergedAmong));
  const successors = new Map<string, Topic>();
  for (const id of mergedIds.flat()) {
    const successor = await fetchTopic(id);
    if (successor) successors.set(id, successor);
  }
  return successors;
}
