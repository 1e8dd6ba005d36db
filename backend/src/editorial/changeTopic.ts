import { randomUUID } from 'node:crypto';
import { pushSender } from '#pushSender';
import { SECOND, type TopicChange } from '@vrelo/core';
import { flushTopic } from '../push/topicPushes';
import { deadlineIn, leaveToSweep } from '../push/deliver';
import {
  addToTopic,
  createTopic,
  mergeTopics,
  renameTopic,
  takeEventOutOfTopic,
  takeOutOfTopic,
} from '../news/editTopics';
import { readArticles } from '../news/readNews';

/** The editor waits no longer than this for the followers' pushes. The sweep sends the rest. */
const SENDING_TIME = 3 * SECOND;

export const tellFollowers = (topicId: string, now: number) =>
  flushTopic(topicId, now, pushSender, deadlineIn(SENDING_TIME)).catch(leaveToSweep);

const countGone = async (ids: string[]) =>
  ids.length - (await readArticles(ids.map((id) => ({ id })))).length;

export async function applyTopicChange(change: TopicChange, now: number) {
  switch (change.action) {
    case 'create': {
      const topic = { id: randomUUID(), title: change.title };
      await createTopic(topic, change.articleIds, now);
      await tellFollowers(topic.id, now);
      return { topicId: topic.id, goneCount: await countGone(change.articleIds) };
    }
    case 'add':
      await addToTopic(change.id, change.articleIds, now);
      await tellFollowers(change.id, now);
      return { topicId: change.id, goneCount: await countGone(change.articleIds) };
    case 'takeOut':
      await takeOutOfTopic(change.id, change.articleId, now);
      return { topicId: change.id };
    case 'takeOutEvent':
      await takeEventOutOfTopic(change.id, change.eventId, now);
      return { topicId: change.id };
    case 'rename':
      await renameTopic(change.id, change.title, now);
      return { topicId: change.id };
    case 'merge':
      await mergeTopics(change.id, change.intoId, now);
      return { topicId: change.intoId };
  }
}
