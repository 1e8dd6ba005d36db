import {
  idSchema,
  listTopicsContract,
  PATHS,
  topicSchema,
  type Topic,
  type TopicFilter,
} from '@vrelo/core';
import { callFunction } from './callFunction';
import { readDocument, type Cursor } from './documents';

export async function readTopicPage(filter: TopicFilter, after: Cursor | null) {
  const { topics, next } = await callFunction(listTopicsContract, { ...filter, after });
  return { rows: topics, next };
}

/** `id` comes from the address bar, so it can be anything. */
export async function readTopic(id: string): Promise<Topic | null> {
  return idSchema.safeParse(id).success ? readDocument(`${PATHS.topics}/${id}`, topicSchema) : null;
}
