import { describe, expect, it } from 'vitest';
import { cdata, draftOf, item, read, rss } from '../test/feeds';

const LINK = 'https://portal.example/most';
const titlesOf = (...args) => read(...args).drafts.map(({ title }) => title);

describe('formats', () => {
  it.each(
    Object.entries({
      'RSS 2.0': rss(
        `<item><title>Most</title><link>${LINK}</link><x:description xmlns:x="urn:x">Tuđe</x:description>
         <description>Otvoren je.</description><pubDate>Thu, 07 Jan 2027 13:05:00 GMT</pubDate></item>`,
      ),
      'RSS 1.0 with its own prefixes': `<r:RDF xmlns:r="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
        xmlns:s="http://purl.org/rss/1.0/" xmlns:d="http://purl.org/dc/elements/1.1/"><s:channel/>
        <s:item r:about="${LINK}"><s:title>Most</s:title><s:description>Otvoren je.</s:description>
        <d:date>2027-01-07T13:05:00Z</d:date></s:item></r:RDF>`,
      'Atom with XHTML': `<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>Most</title>
        <source><title>Agencija</title></source><link rel="replies" href="/k"/><link href="/most"/>
        <updated>2027-01-08T10:00:00Z</updated><published>2027-01-07T13:05:00.250Z</published>
        <content type="xhtml"><div><p>Otvoren</p><p><b>je</b>.</p></div></content></entry></feed>`,
      'Atom 0.3': `<feed version="0.3"><entry><title>Most</title><id>${LINK}</id>
        <issued>2027-01-07T14:05:00+01:00</issued><summary>Otvoren je.</summary></entry></feed>`,
    }),
  )('reads %s', (_, xml) => {
    const publishedAt = Date.parse('2027-01-07T13:05:00Z');
    expect(read(xml).drafts).toMatchObject([
      { title: 'Most', url: LINK, summary: 'Otvoren je.', publishedAt },
    ]);
  });

  it('reads a feed without items', () => {
    expect(read(rss())).toEqual({ drafts: [], skipped: 0, logoUrl: null, isPaged: false });
  });

  it('reads a news sitemap, whatever its prefixes', () => {
    const sitemap = (urls) => `<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9"
      xmlns:news="http://www.google.com/schemas/sitemap-news/0.9"
      xmlns:i="http://www.google.com/schemas/sitemap-image/1.1">${urls}</urlset>`;
    const urls = `<url><loc>https://portal.example/o-nama</loc></url>
      <url><loc>${LINK}</loc><lastmod>2027-01-08</lastmod>
        <news:news><news:publication><news:name>Portal</news:name></news:publication>
          <news:publication_date>2027-01-07T14:05:00+01:00</news:publication_date>
          <news:title>Most &amp; derbi</news:title><news:keywords>Sport, most</news:keywords></news:news>
        <i:image><i:loc>${LINK}.jpg</i:loc></i:image></url>`;
    expect(read(sitemap(urls))).toMatchObject({
      skipped: 0,
      drafts: [
        {
          url: LINK,
          title: 'Most & derbi',
          summary: '',
          category: 'sport',
          imageUrl: `${LINK}.jpg`,
          publishedAt: Date.parse('2027-01-07T13:05:00Z'),
        },
      ],
    });
    expect(read(sitemap('')).drafts).toEqual([]);
  });
});

describe('encodings', () => {
  const encoded = (prolog, title) => Buffer.from(prolog + rss(item({ title })), 'latin1');
  const declaring = (name) => `<?xml version="1.0" encoding="${name}"?>`;

  it.each([
    ['windows-1250', encoded(declaring('windows-1250'), '\x8Aa\xE8'), null, 'Šač'],
    ['windows-1251', encoded(declaring('windows-1251'), '\x80\xE0\xEA'), null, 'Ђак'],
    ['a late declaration', encoded(`\r\n ${declaring('ISO-8859-2')}`, '\xA9a\xE8'), null, 'Šač'],
    [
      'one after a warning',
      encoded(`<b>Notice</b>${declaring('cp1250')}`, '\x8Aa\xE8'),
      null,
      'Šač',
    ],
    [
      'no pasted meta tag',
      encoded(declaring('cp1250'), cdata('<meta charset="utf-8">\x8Aa\xE8')),
      null,
      'Šač',
    ],
    ['the header', encoded('', '\x8Aa\xE8'), 'text/xml; charset="cp1250"', 'Šač'],
    ['UTF-16', Buffer.from(`\uFEFF${rss(item({ title: 'Šač' }))}`, 'utf16le'), null, 'Šač'],
  ])('follows %s', (_, bytes, contentType, title) => {
    expect(titlesOf(bytes, { contentType })).toEqual([title]);
  });

  const inUtf8 = (text) => Buffer.from(text).toString('latin1');
  it.each([
    ['UTF-8', 'ISO-8859-1', inUtf8('Novo vijeće'), 'Novo vijeće'],
    ['UTF-8', 'windows-1250', inUtf8('Novi budžet'), 'Novi budžet'],
    ['UTF-8', 'ISO-8859-2', inUtf8('Počeo sajam'), 'Počeo sajam'],
    ['UTF-8', 'windows-1251', inUtf8('Нова влада'), 'Нова влада'],
    ['UTF-8', 'windows-1250', inUtf8('Нова влада'), 'Нова влада'],
    ['UTF-8', 'us-ascii', inUtf8('Нова влада'), 'Нова влада'],
    ['windows-1250', 'UTF-8', 'Novo vije\xE6e', 'Novo vijeće'],
    ['windows-1250', 'ISO-8859-1', 'Po\xE8eo sajam', 'Počeo sajam'],
    ['windows-1250', 'windows-1251', 'Novo vije\xE6e', 'Novo vijeće'],
    ['ISO-8859-2', 'windows-1250', 'Nova \xB9kola', 'Nova škola'],
    ['windows-1251', 'utf-8', '\xC2\xEB\xE0\xE4\xE0', 'Влада'],
    ['windows-1251', 'windows-1250', '\xC2\xEB\xE0\xE4\xE0', 'Влада'],
  ])('refuses %s declared as %s, until told the encoding', (encoding, detail, written, title) => {
    const bytes = encoded(declaring(detail), written);
    expect(() => read(bytes)).toThrow(expect.objectContaining({ fault: 'wrongEncoding', detail }));
    expect(titlesOf(bytes, { contentType: `text/xml; charset=${detail}`, encoding })).toEqual([
      title,
    ]);
  });

  it.each([
    [['Un très bel été']],
    [['\u00D0aci u klupama']],
    [['SÃO PAULO: Čišćenje češće']],
    [['Рјешење за Ђаке']],
    [['Novo vijeÄ‡e', 'Novi budžet', 'Počeo sajam']],
  ])('sees no wrong encoding in %j', (titles) => {
    const items = titles.map((title, index) => item({ title, link: `/${index}` }));
    expect(titlesOf(rss(...items))).toEqual(titles);
  });
});

describe('links', () => {
  it.each([
    ['a relative link', { link: ' /most ' }],
    ['a link without a scheme', { link: '//portal.example/most' }],
    ['a permalink', { link: '', rest: `<guid>${LINK}</guid>` }],
    ['the link behind a proxy', { rest: `<feedburner:origLink>${LINK}</feedburner:origLink>` }],
  ])('takes %s', (_, fields) => {
    expect(draftOf(fields).url).toBe(LINK);
  });

  it('resolves against xml:base, and against the home page when the feed is a file', () => {
    const based = `<rss xml:base="https://b.example/x/"><channel xml:base="y/">${item({ link: 'z' })}</channel></rss>`;
    expect(read(based).drafts[0].url).toBe('https://b.example/x/y/z');
    const saved = rss('<link>https://portal.example/</link>', item({ link: '/most' }));
    expect(read(saved, { url: 'feed.xml' }).drafts[0].url).toBe(LINK);
  });
});

describe('damage', () => {
  const next = item({ title: 'Sljedeći', link: '/b' });

  it.each([
    'Kafa & čaj',
    'R&B',
    'a < b',
    'Rast <5 posto',
    'Ako je a<b, dobro',
    'Volimo vas <3',
    '<<Oluja>> stiže',
  ])('keeps the unescaped title %s', (title) =>
    expect(titlesOf(rss(item({ title }), next))).toEqual([title, 'Sljedeći']),
  );

  it.each([
    ['unclosed HTML', rss(item({ rest: '<description>a<br>b<p>c</i></description>' }), next)],
    ['an unclosed channel field', rss('<atom:link rel="self" href="/rss">', item(), next)],
    ['an unclosed item', rss(item().replace('</item>', ''), next)],
    ['control characters', rss(item({ title: 'Nas\x00\x1Blov' }), next)],
    [
      "a server's warning",
      `<br /><b>Warning</b>: x<br /><?xml version="1.0"?>${rss(item(), next)}`,
    ],
    ['an appended page', `${rss(item(), next)}<html><script>if (a<b) c()`],
  ])('survives %s', (_, xml) => expect(titlesOf(xml)).toEqual(['Naslov', 'Sljedeći']));

  it('skips and counts bad items', () => {
    const noLink = item({ link: '', rest: '<guid>4711</guid>' });
    const xml = rss(item({ title: cdata('<br>') }), item({ link: 'javascript:x()' }), noLink, next);
    expect(read(xml)).toMatchObject({ drafts: [{ title: 'Sljedeći' }], skipped: 3 });
  });

  it.each(['null', 'nema linka', '#'])('does not take "%s" for a relative link', (link) => {
    expect(read(rss(item({ link }))).skipped).toBe(1);
  });

  it('never expands a declared entity', () => {
    const levels = Array.from(
      { length: 9 },
      (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`,
    );
    const doctype = `<!DOCTYPE rss [<!ENTITY e0 "ha">${levels.join('')}<!ENTITY f SYSTEM "${import.meta.url}">]>`;
    expect(titlesOf(doctype + rss(item({ title: '&e9; &f;' })))).toEqual(['&e9; &f;']);
  });

  it.each([
    ['empty', ' \n'],
    ['htmlPage', '<!DOCTYPE html><title>Prijava</title><code><rss></rss></code>'],
    ['htmlPage', '<?xml version="1.0"?><html><body>404</body></html>'],
    ['notFeed', '{"items": []}'],
    ['notFeed', '<urlset><url/></urlset>'],
    ['tooDeep', rss('<a>'.repeat(200_000))],
    ['tooLarge', rss('<a/>'.repeat(400_000))],
  ])('names the fault %s', (fault, text) => {
    expect(() => read(text)).toThrow(expect.objectContaining({ fault }));
  });

  it('knows a cut-off feed, wherever the cut falls', () => {
    const xml = rss(item({ rest: `<description>${cdata('<p>Tekst</p>')}</description>` }), next);
    for (let length = '<rss '.length; length < xml.length - 1; length++) {
      expect(() => read(xml.slice(0, length))).toThrow('cut off');
    }
  });
});
