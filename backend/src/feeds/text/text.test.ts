import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cdata, draftOf, escaped, item, read, rss } from '../test/feeds';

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
    ['<time>U 13:00</time> počinje sjednica.', 'U 13:00 počinje sjednica.'],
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
    `<p>${STORY}</p><div class="sharedaddy sd-sharing-enabled"><h3>Javite dalje</h3></div>`,
    `<ul class="social-icons"><li>Sviđa mi se</li></ul>${STORY}`,
    `${STORY} <a href="https://mreza.example/intent/tweet?url=a">Cvrkutni</a>`,
    `<p>${STORY}</p><h4>Podijeli ovo:</h4><ul><li>Facebook</li><li>X</li><li>Viber</li></ul>`,
    `${STORY} Podijelite na Facebooku | Tweet`,
    `<div class="post has-share tag-sharing author-amra">${STORY}</div>`,
    `<span class="field field--name-uid">desk</span><span class="field--name-created">Čet</span>${STORY}`,
    `<header><span class="byline">Amra H.</span><time class="entry-date">jučer</time></header>${STORY}`,
    `<span>${TITLE}</span>\n<span>urednik</span>\n<span>Čet, 07/01/2027 - 13:00</span><p>${STORY}</p>`,
    `<p>Piše: Amra Hodžić</p><p>7. januara 2027.</p><p>${STORY}</p>`,
    `<p>07.01.2027. u 13:00 | Amra Hodžić</p><h2>${TITLE}</h2>${STORY}`,
    `Autor: A. H. | Objavljeno: 7.1.2027. 13:00 | ${STORY}`,
    `Piše: Amra Hodžić, 07.01.2027. ${STORY}`,
    `Пише: Редакција · 7. 1. 2027. у 13:00 ${STORY}`,
    `Submitted by desk on Thu, 01/07/2027 - 13:00 ${STORY}`,
    `<p>${STORY}</p><p>Javite: <a href="viber://a">Viberom</a>, <a href="mailto:?a">poštom</a></p>`,
    `<aside class="mashsb-box">12</aside>${STORY}<div id="socialShareBar">Pošalji</div>`,
    `FacebookTwitterViber${STORY}`,
    `<span class="autor">Amra Hodžić</span> <time>prije dva sata</time><p>${STORY}</p>`,
    `<span>${TITLE}</span><span>desk_1</span><span>Čet, 07/01/2027 - 13:00</span><p>${STORY}</p>`,
    `By Amra Hodžić | January 7, 2027 | ${STORY}`,
    `<p>Written by Amra Hodžić on January 7, 2027</p><p>${STORY}</p>`,
    `<p>Napisala: Amra Hodžić, 7.1.2027.</p><p>${STORY}</p>`,
    `<p>Tekst: Amra Hodžić | 7.1.2027.</p><p>${STORY}</p>`,
    `<p>Piše Amra Hodžić</p><p>${STORY}</p>`,
    `Četvrtak, 7. januar 2027. | 13:00 ${STORY}`,
    `<p>${STORY}</p><ul><li>Фејсбук</li><li>Твитер</li></ul>`,
  ])('is only the story in: %s', (html) => expect(summaryOf(html)).toBe(STORY));

  it.each([
    [`${TITLE}, javljaju iz općine.`, TITLE],
    [`${TITLE} nakon tri godine radova.`, TITLE],
    [`Iz općine kažu da je ${TITLE.toLowerCase()}.`, TITLE],
    ['Otvoren most Mladosti u centru.', 'Otvoren most'],
    ['Mostovi su zatvoreni.', 'Most'],
    ['Vijest o mostu se prvi put pojavila na mrežama.', TITLE],
    ['Građani traže više.', TITLE],
    ['7. januara 2027. Vlada je odobrila radove.', TITLE],
    ['7.1.2027. u 13:00 počinje otvaranje.', TITLE],
    ['Izvor: Voda nije za piće - Stanovnici čekaju.', TITLE],
    ['Autor mosta nije došao - bolestan je.', TITLE],
    ['Facebook i Viber ne rade. Twitter radi.', TITLE],
    ['Snimak je objavio na mreži Facebook', TITLE],
    ['Čekali su, čekali...', TITLE],
    ['Na otvaranju se svirao R&B', TITLE],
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

describe('a description that its feed cut', () => {
  const LONG =
    'Gradnja mosta počela je prije tri godine, a izvođači su više puta tražili produženje roka zbog visokog vodostaja, poskupljenja čelika i neriješenih imovinskih odnosa na lijevoj obali rijeke, saopćeno je iz općine';
  const summariesOf = (...descriptions) => {
    const items = descriptions.map((html, index) =>
      item({ link: `/${index}`, rest: `<description>${cdata(html)}</description>` }),
    );
    return read(rss(...items)).drafts.map(({ summary }) => summary);
  };
  const expectWholeWords = (summary, text) => {
    expect(summary).toMatch(/\p{L}…$/u);
    expect(text).toMatch(new RegExp(`^${summary.slice(0, -1)}[ ,]`));
  };

  it.each([
    ['at 150 characters', LONG.slice(0, 150)],
    ['at 200 bytes', Buffer.from(LONG).toString('utf8', 0, 200)],
    ['before three dots', `<p>${LONG.slice(0, 111)}...</p><a href="/a">Opširnije</a>`],
    ['before a space and dots', `${LONG.slice(0, 111)} ...`],
    ['before a link', `${LONG.slice(0, 150)} <a href="/a">Pročitaj više</a>`],
    ['within an entity', `${LONG.slice(0, 58)}&sca`],
    ['within a foreign letter', `${LONG.slice(0, 58)}&eacu`],
    ['within a tag', `${LONG.slice(0, 52)}<str`],
    ['within a numbered entity', `${LONG.slice(0, 16)}&#26...`],
    ['within a letter', `${Buffer.from(LONG).toString('utf8', 0, 17)} [...]`],
  ])('%s ends at a whole word', (_, html) => expectWholeWords(summariesOf(html)[0], LONG));

  it('ends at a whole word, at whatever length the feed cuts all of them', () => {
    const texts = ['Danas', 'Podsjetimo', 'Kako saznajemo'].map((start) => `${start}: ${LONG}`);
    fc.assert(
      fc.property(fc.integer({ min: 80, max: 210 }), (limit) => {
        const summaries = summariesOf(...texts.map((text) => text.slice(0, limit)), STORY);
        texts.forEach((text, index) => expectWholeWords(summaries[index], text));
        expect(summaries[3]).toBe(STORY);
      }),
    );
  });

  it('ends at a whole word where markup counted towards the limit', () => {
    const cuts = [183, 187, 194, 203, 206].map((length) => LONG.slice(0, length));
    for (const summary of summariesOf(...cuts)) expectWholeWords(summary, LONG);
  });

  it('is told from those of a portal that writes no final full stop', () => {
    const texts = [LONG.slice(0, 150), LONG.slice(0, 112), LONG];
    expect(summariesOf(...texts)).toEqual(texts);
  });

  it('gives way to the full content, unless that is cut alike', () => {
    const cut = LONG.slice(0, 150);
    const withContent = (html, description = cut) =>
      draftOf({
        rest: `<description>${description}</description><content:encoded>${cdata(html)}</content:encoded>`,
      }).summary;
    expect(withContent(`<p>${LONG}.</p>`)).toBe(`${LONG}.`);
    expect(withContent(`<p>${LONG}.</p>`, LONG.slice(0, 111))).toBe(`${LONG}.`);
    expectWholeWords(withContent(`<img src="a.jpg"> <p>${cut}</p>`), LONG);
  });
});
