import { randomUUID } from 'node:crypto';
import type { TopicChange } from '@vrelo/core';
import { flushTopic } from '../push/topicPushes';
import { leaveToSweep } from '../push/deliver';
import {
  addToTopic,
  createTopic,
  mergeTopics,
  renameTopic,
  takeOutOfTopic,
} from '../news/editTopics';

export async function applyTopicChange(change: TopicChange, now: number) {
  switch (change.action) {
    case 'create': {
      const topic = { id: randomUUID(), title: change.title };
      await createTopic(topic, change.articleIds, now);
      await flushTopic(topic.id, now).catch(leaveToSweep);
      return { topicId: topic.id };
    }
    case 'add':
      await addToTopic(change.id, change.articleIds, now);
      await flushTopic(change.id, now).catch(leaveToSweep);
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
