import { idSchema, PATHS, topicSchema, type Topic } from '@vrelo/core';
import { doc, getDoc } from 'firebase/firestore/lite';
import { publicFirestore } from './firestore';

/** A merged topic answers with its successor. The id may come from a link, and so be anything. */
export async function fetchTopic(id: string): Promise<Topic | null> {
  if (!idSchema.safeParse(id).success) return null;
  const snapshot = await getDoc(doc(publicFirestore, PATHS.topics, id));
  const topic = topicSchema.safeParse(snapshot.data()).data ?? null;
  // The server lets nothing join a merged topic, so the chain has an end.
  return topic?.mergedInto ? fetchTopic(topic.mergedInto) : topic;
}
