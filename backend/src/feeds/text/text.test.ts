import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cdata, draftOf, escaped, read } from '../test/feeds';

const TITLE = 'Novi most spojio "dvije obale" grada';
const STORY = 'Radovi su trajali tri godine.';
const summaryOf = (html, title = TITLE) =>
  draftOf({ title, rest: `<description>${escaped(html)}</description>` }).summary;

describe('plain text', () => {
  it.each([
    ['<p>Prvi</p><p>dru<b>gi</b><br>treći</p>', 'Prvi drugi treći'],
    ['&#8222;Ćup&#8220;&nbsp;&scaron;&amp;quot; &#150;', '„Ćup“ š" –'],
    [
      'Prije<script>if (a<b) x("</p>")</script><style>p{}</style><!-- x --> poslije',
      'Prije poslije',
    ],
    ['Odsječeno <script>var a = 1', 'Odsječeno'],
    ['<div><strong>Odsječeno <a href="https://por', 'Odsječeno'],
    ['&lt;p&gt;Dvaput zaštićeno&lt;/p&gt;', 'Dvaput zaštićeno'],
    ['<p>&lt;em&gt;Zalijepljeno&lt;/em&gt; u tekst</p>', 'Zalijepljeno u tekst'],
    ['<img data-caption="&quot;&lt;p&gt;Foto&lt;/p&gt;" src="a.jpg">Tekst', 'Tekst'],
    ['Kod <code>&lt;b&gt;a&lt;/b&gt;</code>', 'Kod <b>a</b>'],
    ['<div style="display: none">Skriveno</div>Tekst <a href=', 'Tekst'],
    ['<figure><figcaption>Foto: arhiva</figcaption></figure>Tekst', 'Tekst'],
    [' Ћири\u00ADлица\u200B \t c\u030C\u202E ', 'Ћирилица č'],
    ['Oznaka &lt;script&gt;x()&lt;/script&gt; ostaje', 'Oznaka <script>x()</script> ostaje'],
    ...[
      'a < b i c > d',
      'a<b i c>d',
      'Propust u <script> oznaci otkriven',
      'Oznaka <div> je česta',
      'Pišite na <desk@portal.example>',
      'Tom&notes',
    ].map((text) => [text, text]),
  ])('turns %s into %s', (html, text) => {
    expect(summaryOf(html)).toBe(text);
    expect(draftOf({ title: cdata(html) }).title).toBe(text);
  });

  it('reads the character numbers of Windows outside CDATA too', () => {
    expect(draftOf({ title: '&#132;&#138;e&#158;&#147;' }).title).toBe('„Šež“');
  });

  it('believes an Atom title that calls itself text', () => {
    const xml =
      '<feed><entry><title type="text">O &lt;b>i&lt;/b></title><link href="/a"/></entry></feed>';
    expect(read(xml).drafts[0].title).toBe('O <b>i</b>');
  });

  it('cuts at a word within the limit', () => {
    const words = fc.array(fc.stringMatching(/^[a-zčš]{3,12}$/), {
      minLength: 130,
      maxLength: 300,
    });
    fc.assert(
      fc.property(words, (list) => {
        const summary = summaryOf(list.join(' '));
        expect(summary).toMatch(/^.{485,499}…$/);
        expect(list.join(' ').startsWith(`${summary.slice(0, -1)} `)).toBe(true);
      }),
    );
    expect(summaryOf('𝐀'.repeat(400))).toBe(`${'𝐀'.repeat(249)}…`);
  });
});

describe('a summary', () => {
  it.each([
    `${TITLE} - ${STORY}`,
    `${TITLE}. ${STORY}`,
    `<h1>NOVI MOST SPOJIO „DVIJE OBALE“ GRADA</h1>${STORY}`,
    `Veliki dan ${TITLE} ${STORY}`,
    `DRUŠTVO 7.1.2027 | 14:05 | Objavio: Desk ${TITLE} ${STORY}`,
    `${STORY} ${TITLE}`,
    `${STORY} ... - ${TITLE} | Port...`,
    `${STORY} ... - Novi mo...`,
    `${STORY} The post <a href="/a">${TITLE}</a> appeared first on <a href="/">Portal</a>.`,
    `${STORY} The post Raniji naslov first appeared on Portal.`,
    `${STORY} Vijest ${TITLE} se prvi put pojavila na ovoj adresi: Portal.`,
    `<p>${STORY}</p><p>Objava Raniji naslov pojavila se prvi puta na Portal.</p>`,
    `${STORY} Чланак ${TITLE} се појављује прво на Портал.`,
    `${STORY} [&#8230;] <a href="/a">Pročitajte više »</a>`,
    `${STORY} Continue reading ${TITLE} →`,
    `[caption id="a" width="9"]Most[/caption] ${STORY} Tekst se nastavlja ispod oglasa`,
    `<p>${STORY}</p><p>Članak <a href="/a">${TITLE}</a> objavljen je na Portal.</p>`,
    `<p>The post ${TITLE} appeared first on Portal.</p><p>${STORY}</p>`,
    `<b>${TITLE}</b>${STORY}`,
    `${STORY} <a href="/a">Čitaj dalje</a>`,
    `${STORY} <a href="/a">Настави са читањем</a>`,
    `[vc_row][embed]https://video.example/x[/embed][gallery]${STORY}[/vc_row]`,
    `https://video.example/x ${STORY}`,
  ])('is only the story in: %s', (html) => expect(summaryOf(html)).toBe(STORY));

  it.each([
    [`${TITLE}, javljaju iz općine.`, TITLE],
    [`${TITLE} nakon tri godine radova.`, TITLE],
    [`Iz općine kažu da je ${TITLE.toLowerCase()}.`, TITLE],
    ['Otvoren most Mladosti u centru.', 'Otvoren most'],
    ['Mostovi su zatvoreni.', 'Most'],
    ['Vijest o mostu se prvi put pojavila na mrežama.', TITLE],
    ['Građani traže više.', TITLE],
    ['Nastavite čitati knjige, poručio je pisac.', TITLE],
  ])('keeps the sentence: %s', (text, title) => expect(summaryOf(text, title)).toBe(text));

  it('loses a title that is repeated without its label', () => {
    expect(summaryOf(`${TITLE} - ${STORY}`, `${TITLE} (FOTO, VIDEO)`)).toBe(STORY);
  });

  it('marks an excerpt that stops in mid-sentence', () => {
    expect(summaryOf('Radovi su [&hellip;]')).toBe('Radovi su…');
  });

  it.each([
    '',
    '<img src="/a.jpg">',
    '...',
    TITLE,
    `- ${TITLE}`,
    'Novi most spojio...',
    `BREAKING Snijeg Naslovnica Vijesti ${TITLE}`,
  ])('falls back from "%s" to the content, or to nothing', (html) => {
    const rest = `<description>${cdata(html)}</description><content:encoded>${STORY}</content:encoded>`;
    expect(draftOf({ title: TITLE, rest }).summary).toBe(STORY);
    expect(summaryOf(html)).toBe('');
  });
});
