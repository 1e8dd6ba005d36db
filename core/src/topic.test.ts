import { expect, test } from 'vitest';
import { anArticle, anEvent, aTopic, NOW } from '../test/builders';
import { HOUR, MINUTE } from './time';
import { TOPIC_EVENTS_LISTED, topicAsShown } from './topic';

const forecast = anEvent(['vrbas', 'una', 'vrbas'], { publishedAt: NOW - HOUR });
const landfall = anEvent(['vrbas']);
const storm = aTopic([...landfall, ...forecast]);

test('a topic lists its events newest first, each with its first reporter first', () => {
  expect(storm).toMatchObject({
    firstArticleAt: NOW - HOUR - 2 * MINUTE,
    lastArticleAt: NOW,
    articleCounts: { una: 1, vrbas: 3 },
    events: [
      { id: landfall[0].id, sourceIds: ['vrbas'] },
      { sourceIds: ['vrbas', 'una'], firstAt: NOW - HOUR - 2 * MINUTE, lastAt: NOW - HOUR },
    ],
  });
});

test('a hidden source counts for nothing, nor does an event that only it reported', () => {
  expect(topicAsShown(storm, (id) => id !== 'vrbas')).toMatchObject({
    articleCount: 1,
    sourceIds: ['una'],
    eventCount: 1,
    events: [{ id: forecast[0].id, sourceIds: ['una'] }],
  });
});

test('a long topic counts all its events and lists the newest', () => {
  const articles = Array.from({ length: 50 }, (_, age) => anArticle({ publishedAt: NOW - age }));
  const { eventCount, events } = aTopic(articles);
  expect(eventCount).toBe(50);
  expect(events.map(({ id }) => id)).toEqual(
    articles.slice(0, TOPIC_EVENTS_LISTED).map(({ id }) => id),
  );
});
