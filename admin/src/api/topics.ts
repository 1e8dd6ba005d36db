import {
  articleSchema,
  idSchema,
  listTopicsContract,
  PATHS,
  topicSchema,
  type Topic,
  type TopicFilter,
} from '@vrelo/core';
import { orderBy, where } from 'firebase/firestore/lite';
import { callFunction } from './callFunction';
import { readDocument, readPage, type Cursor } from './documents';

export async function readTopicPage(filter: TopicFilter) {
  const { topics, next } = await callFunction(listTopicsContract, filter);
  return { rows: topics, next };
}

/** `id` comes from the address bar, so it can be anything. */
export async function readTopic(id: string): Promise<Topic | null> {
  return idSchema.safeParse(id).success ? readDocument(`${PATHS.topics}/${id}`, topicSchema) : null;
}

export function readMemberPage(topicId: string, after: Cursor | null) {
  const members = [where('topicId', '==', topicId), orderBy('publishedAt', 'desc')];
  return readPage(PATHS.articles, articleSchema, after, ...members);
}
