import { TOPIC_LINK_WINDOW } from '@vrelo/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { linkStories } from './linkStories';
import { areLinked, aStory, topicsOf } from './test/stories';

const BRIDGE = 'Otvoren novi most preko Bosne u Zenici';
const CRASH = 'Sudar kamiona i autobusa, povrijeđen vozač';

test('links only different sources, within two hours', () => {
  expect(areLinked(aStory(BRIDGE), aStory(BRIDGE, { minute: 120 }))).toBe(true);
  expect(areLinked(aStory(BRIDGE), aStory(BRIDGE, { minute: 121 }))).toBe(false);
  const una = { sourceId: 'una' };
  expect(areLinked(aStory(BRIDGE, una), aStory(BRIDGE, una))).toBe(false);
});

test('counts the two hours from the member that matches', () => {
  const [first, ...rest] = topicsOf(
    ...[0, 100, 200, 330].map((minute) => aStory(BRIDGE, { minute })),
  );
  expect(first).toEqual(expect.any(String));
  expect(rest).toEqual([first, first, null]);
});

test('joins a stored topic without making a new one', () => {
  const fresh = aStory(BRIDGE, { minute: 5 });
  expect(linkStories([aStory(BRIDGE, { topicId: 'most' })], [fresh])).toEqual({
    topicIds: new Map([[fresh.id, 'most']]),
    newTopics: [],
  });
});

test('names a topic after its earliest article, even when that arrives last', () => {
  const [stored, late] = [aStory(BRIDGE, { minute: 90 }), aStory(BRIDGE)];
  const { topicIds, newTopics } = linkStories([stored, aStory(BRIDGE, { minute: 121 })], [late]);
  expect(newTopics).toEqual([{ id: topicIds.get(stored.id), firstArticleId: late.id }]);
  expect([...topicIds.keys()]).toEqual([late.id, stored.id]);
});

test.each([0, 15, 30])('a vague headline at minute %i does not bridge two places', (minute) => {
  const [tuzla, mostar] = topicsOf(
    aStory(`Tuzla: ${CRASH}`, { minute: 10 }),
    aStory(`Mostar: ${CRASH}`, { minute: 20 }),
    aStory(CRASH, { minute }),
  );
  expect(tuzla).not.toBe(mostar);
});

test.each([
  ['two days', 'u petak', 'u subotu', {}],
  ["two places in one source's articles", 'kod Tuzle', 'kod Mostara', { sourceId: 'una' }],
])('a vague headline does not bridge %s', (_, one, other, fields) => {
  const [vague, first, second] = topicsOf(
    aStory(CRASH),
    aStory(`${CRASH} ${one}`, { minute: 10, ...fields }),
    aStory(`${CRASH} ${other}`, { minute: 20, ...fields }),
  );
  expect([vague, first, second]).toEqual([expect.any(String), vague, null]);
});

test('a chain of small changes does not grow into one topic', () => {
  const words =
    'vlada budžet škola bolnica cesta most tunel voda struja grijanje otpad park vrtić pijaca stadion bazen'.split(
      ' ',
    );
  const chain = words
    .slice(0, -5)
    .map((_, minute) => aStory(words.slice(minute, minute + 6).join(' '), { minute }));
  const topics = topicsOf(...chain);
  expect(topics[0]).toEqual(expect.any(String));
  expect(topics.slice(6)).not.toContain(topics[0]);
});

test('finds a match among thousands of look-alikes of the same minute', () => {
  const crowd = Array.from({ length: 2000 }, (_, index) =>
    aStory(`Otvoren novi most broj ${index}`),
  );
  const [first, last, ...others] = topicsOf(
    aStory(BRIDGE, { minute: -1 }),
    aStory(BRIDGE, { minute: 1 }),
    ...crowd,
  );
  expect(first).toEqual(expect.any(String));
  expect(last).toBe(first);
  expect(new Set(others)).toEqual(new Set([null]));
});

describe('for any articles', () => {
  const titles = [BRIDGE, `${BRIDGE} (FOTO)`, CRASH, `Tuzla: ${CRASH}`, `${CRASH} kod Mostara`];
  const fields = fc.record({
    minute: fc.nat(500),
    sourceId: fc.constantFrom('una', 'drina', 'vrbas'),
  });
  const batches = fc.array(
    fc.tuple(fc.constantFrom(...titles), fields).map(([title, rest]) => aStory(title, rest)),
    { maxLength: 25, size: 'max' },
  );

  test('the order of the input makes no difference', () => {
    fc.assert(
      fc.property(batches, (stories) => {
        expect(linkStories([], stories.toReversed())).toEqual(linkStories([], stories));
      }),
    );
  });

  test('every member has a fellow from another source within the window', () => {
    fc.assert(
      fc.property(batches, (stories) => {
        const { topicIds, newTopics } = linkStories([], stories);
        expect(new Set(topicIds.values())).toEqual(new Set(newTopics.map(({ id }) => id)));
        for (const story of stories.filter(({ id }) => topicIds.has(id))) {
          const fellow = stories.find(
            ({ id, sourceId, publishedAt }) =>
              topicIds.get(id) === topicIds.get(story.id) &&
              sourceId !== story.sourceId &&
              Math.abs(publishedAt - story.publishedAt) <= TOPIC_LINK_WINDOW,
          );
          expect(fellow).toBeDefined();
        }
      }),
    );
  });

  test('a later run moves no article out of its topic', () => {
    fc.assert(
      fc.property(batches, batches, (earlier, later) => {
        const topics = topicsOf(...earlier);
        const stored = earlier.map((story, index) => ({ ...story, topicId: topics[index] }));
        const { topicIds } = linkStories(stored, later);
        expect(stored.filter(({ id, topicId }) => topicId && topicIds.has(id))).toEqual([]);
      }),
    );
  });
});
