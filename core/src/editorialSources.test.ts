import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sourceFormSchema } from './editorialSources';
import { webUrlSchema } from './fields';
import { typedAddressSchema } from './typedAddress';

const faultsOf = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ path, message }) => [...path, message].join(' '));

test.each([
  'portal.example/rss',
  '  Portal.Example/rss\n',
  'HTTPS://PORTAL.EXAMPLE/rss',
  'https:/portal.example/rss',
  'https//portal.example/rss',
  '//portal.example/rss',
  'feed://portal.example/rss',
  'feed:https://portal.example/rss',
  'view-source:https://portal.example/rss',
  '<https://portal.example/rss>',
  '„portal.example/rss“',
  '\u200Bportal.example:443/rss#top',
])('%j is the address of the feed', (typed) => {
  expect(typedAddressSchema.parse(typed)).toBe('https://portal.example/rss');
});

test('plain http, a port, a query and the case of the path are kept', () => {
  expect(typedAddressSchema.parse('http://portal.example:8080/RSS/čaršija?id=2')).toBe(
    'http://portal.example:8080/RSS/%C4%8Dar%C5%A1ija?id=2',
  );
});

test.each([
  [' ', 'required'],
  ['portal', 'notAddress'],
  ['/rss.xml', 'notAddress'],
  ['portal,example', 'notAddress'],
  ['portal.example/rss portal.example/sport', 'notAddress'],
  ['redakcija@portal.example', 'notAddress'],
  ['javascript:alert(1)', 'notAddress'],
  ['ftp://portal.example/rss', 'notAddress'],
  ['file:///feed.xml', 'notAddress'],
  ['https://https://portal.example', 'notAddress'],
])('%j is refused as %s', (typed, fault) => {
  expect(faultsOf(typedAddressSchema, typed)).toEqual([fault]);
});

test('the limit on length counts the address as it is stored', () => {
  expect(faultsOf(typedAddressSchema, `portal.example/${'č'.repeat(400)}`)).toEqual(['tooLong']);
});

test('whatever the console accepts, the server accepts unchanged and can store', () => {
  const tail = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  const typed = fc.oneof(
    fc.webUrl({ withQueryParameters: true, withFragments: true }),
    tail.map((it) => `portal.example/${it}`),
    tail,
  );
  fc.assert(
    fc.property(typed, (text) => {
      const { data: url } = typedAddressSchema.safeParse(text);
      if (url) expect(typedAddressSchema.parse(webUrlSchema.parse(url))).toBe(url);
    }),
    { numRuns: 2000 },
  );
});

test("a source's form reports each fault at its own field", () => {
  const feeds = ['portal.example/rss', 'https://Portal.example/rss'].map((url) => ({
    url,
    section: '',
  }));
  expect(
    faultsOf(sourceFormSchema, { name: '\u200B', homeUrl: 'portal', logoUrl: ' ', feeds }),
  ).toEqual(['name required', 'homeUrl notAddress', 'feeds 1 url repeatedFeed']);
});
