import { intersection } from 'es-toolkit';
import { expect, it } from 'vitest';
import { aliasesOf } from './aliases';
import { item, read, rss } from './test/feeds';

const TITLE = 'Novi most spojio dvije obale grada';
const NOON = '7.1.2027. 12:00';
const HOME = 'https://portal.example/';
const POST = `${HOME}?p=41`;

/** Every item has a link of its own. */
function draftsOf(...items) {
  const written = items.map(({ title = TITLE, date = NOON, guid = '', text = '', link }, index) => {
    const rest = `<guid isPermaLink="false">${guid}</guid><pubDate>${date}</pubDate><description>${text}</description>`;
    return item({ title, link: link ?? `/clanak-${index}`, rest });
  });
  return read(rss(...written)).drafts;
}

it.each(
  Object.entries({
    'a title and a time': [{}, {}],
    "a post's number": [
      { guid: POST },
      { guid: POST, title: `${TITLE} (FOTO)`, date: '7.1.2027. 15:00' },
    ],
    "a post's number and a summary": [TITLE, 'Obale su spojene'].map((title) => ({
      guid: POST,
      title,
      text: 'Otvoren je.',
    })),
    'a link, which one has as its guid': [
      { link: '/novi-most-spojio-obale' },
      { guid: 'https://portal.example/novi-most-spojio-obale', title: 'Otvoren most', date: '' },
    ],
    'any guid and a time': [
      { guid: 'most' },
      { guid: 'most', title: TITLE.replace('spojio', 'spjio') },
    ],
    'a title, a day and a summary': Array(2).fill({ date: '7.1.2027.', text: 'Otvoren je.' }),
    'a title and a path': ['//staro.example/most', '//novo.example/most'].map((link) => ({
      link,
      date: '',
    })),
  }),
)('items that share %s are one article, as the first has it', (_, items) => {
  const { id, url, title } = draftsOf(items[0])[0];
  expect(draftsOf(...items)).toMatchObject([{ id, url, title }]);
});

it.each(
  Object.entries({
    'only a title': [{}, { date: '8.1.2027. 12:00' }],
    'a title and no time': [{ date: '' }, { date: '' }],
    'a title and a day': ['Prvi.', 'Drugi.'].map((text) => ({ date: '7.1.2027.', text })),
    'a guid and a time, but little else': [{ guid: POST }, { guid: POST, title: 'Snijeg' }],
    'a time and the home page for a guid': [{ guid: HOME }, { guid: HOME, title: 'Snijeg' }],
    'a guid with many': ['A', 'B', 'C'].map((town) => ({ guid: POST, title: `${TITLE} ${town}` })),
    'a place in the feed for a guid': [{ guid: '1' }, { guid: '1', title: `${TITLE} 2` }],
  }),
)('items that share %s stay apart', (_, items) => {
  expect(draftsOf(...items)).toHaveLength(items.length);
});

it.each([POST, `${HOME}novi-most-spojio-obale`])(
  "a reprint that keeps the guid %s is its own portal's article",
  (guid) => {
    const [original, reprint] = ['portal', 'drugi'].map((sourceId) => {
      const link = new URL(`https://${sourceId}.example/most`);
      return aliasesOf({ sourceId, link, guid, title: TITLE, summary: '', stated: null });
    });
    expect(intersection(original, reprint)).toEqual([]);
  },
);
