import { randomUUID } from 'node:crypto';
import type { TopicChange } from '@vrelo/core';
import { queueTopicPushes } from '../push/queueTopicPushes';
import { addToTopic, createTopic, mergeTopics, renameTopic, takeOutOfTopic } from './topicActions';

export async function applyTopicChange(change: TopicChange, now: number) {
  switch (change.action) {
    case 'create': {
      const topic = { id: randomUUID(), title: change.title };
      await queueTopicPushes(await createTopic(topic, change.articleIds, now), now);
      return { topicId: topic.id };
    }
    case 'add':
      await queueTopicPushes(await addToTopic(change.id, change.articleIds, now), now);
      return { topicId: change.id };
    case 'takeOut':
      await takeOutOfTopic(change.id, change.articleId, now);
      return { topicId: change.id };
    case 'rename':
      await renameTopic(change.id, change.title, now);
      return { topicId: change.id };
    case 'merge':
      await mergeTopics(change.id, change.intoId, now);
      return { topicId: change.intoId };
  }
}
