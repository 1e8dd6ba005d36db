import { expect, it } from 'vitest';
import { item, read, rss } from './test/feeds';

const TITLE = 'Novi most spojio dvije obale grada';
const NOON = '7.1.2027. 12:00';
const POST = 'https://portal.example/?p=41';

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
    'a guid and a time, but little else': [{ guid: POST }, { guid: POST, title: 'Snijeg na putu' }],
    'a guid with many': ['A', 'B', 'C'].map((town) => ({ guid: POST, title: `${TITLE} ${town}` })),
    'a place in the feed for a guid': [{ guid: '1' }, { guid: '1', title: `${TITLE} 2` }],
  }),
)('items that share %s stay apart', (_, items) => {
  expect(draftsOf(...items)).toHaveLength(items.length);
});
