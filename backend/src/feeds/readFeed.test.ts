import { articleFields } from '@vrelo/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FeedError } from '../http/FeedError';
import { cdata, escaped, item, NOW, read, rss } from './test/feeds';

const draftSchema = articleFields.partial();
const fragments = fc.constantFrom(
  ...['<', '>', '&', '"', ' ', '\n', '%', '<p>', '</p>', '<script>', '<!--', '<![CDATA[', ']]>'],
  ...[
    '&#0;',
    '&#xD800;',
    '<img src="',
    '</item>',
    'http://',
    '7.1.2027.',
    '14:05',
    'riječ '.repeat(90),
  ],
);
const messy = fc
  .array(fc.oneof(fragments, fc.string({ unit: 'binary', maxLength: 5 })))
  .map((parts) => parts.join(''));

function feedOf([title, link, text, date, media]) {
  const rest = `<description>${text}</description><pubDate>${date}</pubDate><enclosure url="${media}"/>`;
  return rss(item({ title, link, rest }), item({ title: 'Zdrav', link: '/zdrav' }));
}

const fields = fc.array(messy, { minLength: 5, maxLength: 5 });

it('makes only valid drafts from any text, and loses no other item to it', () => {
  const holds = (texts) => {
    const { drafts, skipped } = read(feedOf(texts.map(escaped)));
    expect(drafts.length + skipped).toBe(2);
    expect(drafts.at(-1).title).toBe('Zdrav');
    for (const draft of drafts)
      expect(draftSchema.parse(draft).publishedAt).toBeLessThanOrEqual(NOW);
  };
  fc.assert(fc.property(fields, holds), { numRuns: 500 });
});

it('answers broken XML with valid drafts or a named fault', () => {
  const holds = (texts) => {
    try {
      return read(feedOf(texts)).drafts.every((draft) => draftSchema.safeParse(draft).success);
    } catch (error) {
      return error instanceof FeedError;
    }
  };
  fc.assert(fc.property(fields, holds), { numRuns: 500 });
});

it('lists an article once, with what either of its items knows', () => {
  const again = item({
    title: 'Drugi',
    link: '/a/?utm_source=x',
    rest: '<enclosure url="/a.jpg"/>',
  });
  expect(read(rss(item(), again))).toMatchObject({
    drafts: [{ title: 'Naslov', imageUrl: 'https://portal.example/a.jpg' }],
    skipped: 0,
  });
});

// Work that grows with the square of these inputs would outlast the test by hours.
it.each([
  '<',
  '<a',
  '<a ',
  '<div>',
  '</a>',
  '<!--',
  '&',
  '&lt;img ',
  ' ',
  '.',
  '-',
  'a',
  '1',
  '[a b=',
  'The post ',
])('gets through a megabyte of "%s"', (unit) => {
  const flood = cdata(`Tekst <b ${unit.repeat(2 ** 20 / unit.length)}`);
  expect(read(feedOf([flood, '/a', flood, flood, ''])).drafts).toHaveLength(2);
});
