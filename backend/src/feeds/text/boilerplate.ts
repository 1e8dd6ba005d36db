import { comparable } from './repeatedTitle';

const anyOf = (...patterns: RegExp[]) => patterns.map(({ source }) => source).join('|');

/** "The post TITLE appeared first on PORTAL", as WordPress and its translators word it. */
const APPEARED_FIRST = anyOf(
  /appeared first|first appeared/,
  /(?:se|je) prv(?:i puta?|o) (?:pojav|objavlj)\S*/,
  /(?:se |je )?(?:pojav|objavlj)\S* (?:se |je )?prv(?:i puta?|o)/,
  /prv(?:i puta?|o) (?:se|je) (?:pojav|objavlj)\S*/,
  /(?:се|је) прв(?:и пут|о) (?:појав|објављ)\S*/,
  /(?:се |је )?(?:појав|објављ)\S* (?:се |је )?прв(?:и пут|о)/,
  /прв(?:и пут|о) (?:се|је) (?:појав|објављ)\S*/,
);
const FOOTER_VERB = new RegExp(`\\s(?:${APPEARED_FIRST}) (?:on|na|на)\\s.{1,150}$`, 's');
const FOOTER_NOUN =
  /(?<=^|[\s.…\]])(?:The post|The article|Der Beitrag|Post|Vijest|Vest|Objava|Članak|Tekst|Вијест|Вест|Објава|Чланак|Текст)\s/g;
const FOOTER_LINE = new RegExp(`^${FOOTER_NOUN.source}(.+)\\n?`, 'gm');
const FOOTER_ENDING = /^(?: \S+){1,6} (?:on|na|на|auf)(?: \S+){1,12}$/;

const READ_MORE_WORDS = anyOf(
  /Read more|(?:Pro)?čitaj(?:te)? (?:više|još|dalje|cijel[iu] \S+)|Saznaj(?:te)? više/,
  /Opširnije|Detaljnije|Više|Source/,
  /(?:Про)?читај(?:те)? (?:више|даље)|Опширније|Детаљније/,
);
const READ_MORE = new RegExp(
  String.raw`(?<=^|[.!?…\]"”“]\s?|\n)[[(]?(?:${READ_MORE_WORDS})(?: (?:na|на) \S+)?[\s.…:»›>→\])]*$`,
  'gi',
);
const READ_MORE_REACH = 70;
/** The title follows it. A lower-case word would make it a sentence of the article. */
const CONTINUE_READING =
  /(?:Continue reading|Nastavi(?:te)? (?:čitati|sa? čitanjem)|Настави(?:те)? са читањем)(?!,? [a-zčćđšžа-џ]).{0,320}$/s;
/** What is left of advertisements, embedded posts, shortcodes and links. */
const INSERTS = new RegExp(
  `(?:${anyOf(
    /(?:Tekst|Članak)(?: članka)? se nastavlja (?:ispod|nakon) (?:oglasa|banera)/,
    /\(adsbygoogle =.{0,60}?\.push\(\{\}\);?/,
    /View this post on Instagram(?:\sA post shared by [^)]{0,80}\)?)?/,
    /\[(?:caption |embed)[^[]{0,600}\[\/(?:caption|embed)\]/,
    /\[(?:[a-z_]+ \w+=[^[\]]{0,300}|\/[a-z_]+|[a-z]+_[a-z_]+|gallery)\]/,
    /^https?:\/\/\S+/,
    /(?<!-)-{3,}(?=\s|$)|_{3,}/,
  )})\\s?|:=:https?://\\S+`,
  'g',
);

const SHARE_WORD = anyOf(
  /(?:Pod|D)(?:ij)?eli(?:te)?(?: (?:ovo|ovaj|ovu|članak|v(?:ij)?est|objavu|na|putem|sa? prijateljima))*/,
  /Под(?:иј)?ели(?:те)?(?: (?:ово|чланак|на))*|Share(?: (?:this|on))?|Tweet|Pin it/,
  /Facebooku?|Twitteru?|X|Vibera?|WhatsApp|Telegram|LinkedIn|Pinterest|Messenger|E-?mail|Print/,
);
/** The labels of share buttons, on lines of their own or after the last sentence. */
const SHARE_BUTTONS = new RegExp(
  String.raw`(?<=^|[.!?…\]"”“] )(?:(?:${SHARE_WORD})[ :|·•!]{0,3}){1,12}$\n?`,
  'gim',
);

/** A description scraped from the top of the page: the ticker, the menu and the counters. */
const PAGE_HEADER = /^BREAKING .{0,250} Naslovnica | \d+ komentara \d+ prikaza/;
const EMPTY_FIELD = /^(?:null|undefined)$/i;
const EXCERPT_MARK = /\s?[[(](?:…|\.{3})[\])]$/;

/** Removes what the portal's software added to a summary. */
export function withoutBoilerplate(text: string, title: string): string {
  if (PAGE_HEADER.test(text) || EMPTY_FIELD.test(text)) return '';
  const isOneParagraph = !text.includes('\n') && /[.!?…]/.test(text.slice(-1));
  const unshared = isOneParagraph ? text : text.replace(SHARE_BUTTONS, '').trim();
  const body = withoutFooter(withoutFooterLines(unshared, title), title)
    .replace(INSERTS, '')
    .replace(CONTINUE_READING, '');
  // WordPress cuts between words, which the space before the ellipsis tells `breaksOff`.
  return withoutReadMore(body)
    .trim()
    .replace(EXCERPT_MARK, (_, at: number, whole: string) =>
      /[.!?…]/.test(whole.charAt(at - 1)) ? '' : ' …',
    );
}

const CREDIT = anyOf(
  /(?:Piš[eu]|PIŠE|Autor(?:i|ica|ka)?|AUTOR|Objavi(?:o|la)|Izvor|Foto|FOTO|Datum|Пише|Аутор(?:ка)?|Извор):/,
  /(?:Objavljeno|Ažurirano|Објављено|Ажурирано)(?::|(?= \d))|(?:Submitted|Posted) (?:by|on)|By(?= )/,
);
const DAY = anyOf(
  /(?:[a-zA-ZÀ-џ]{3,11}, )?(?:\d\d?[./] ?(?:\d\d?[./] ?|[a-zA-ZÀ-џ]{3,10},? )\d{4}|\d{4}-\d\d-\d\d)\.?/,
);
const CLOCK = anyOf(/[ ,|–-]{1,3}(?:[uу] )?\d\d?:\d\d(?::\d\d)?(?: ?h)?/);
const NAME = anyOf(/[a-zA-ZÀ-џ][a-zA-ZÀ-џ.]{0,20}(?:[ -][A-ZČĆĐŠŽЂ-Я][a-zA-ZÀ-џ.]{0,20}){0,3}/);
const BREAK = anyOf(/\n| ?[|•·] ?| [–—-] /);
/** One part of a header. A date that opens a sentence has no credit, clock or break beside it. */
const BYLINE_PART = new RegExp(
  `^(?:${[
    `(?:${CREDIT}).{0,50}?${DAY}(?:${CLOCK})?(?:${BREAK}| )`,
    `(?:${CREDIT}) .{1,50}?(?:${BREAK})`,
    `(?:${NAME}(?:${BREAK}|, ))?${DAY}(?:(?:${CLOCK})?(?:${BREAK})(?:${NAME}\\n)?|${CLOCK} )`,
  ].join('|')})(?![a-zčćđšžа-џ]|\\d\\d?:\\d|${DAY} [a-zčćđšžа-џ]{2})`,
);

/** Removes the author and the date from above a text. */
export function withoutByline(text: string): string {
  const rest = text.trimStart().replace(BYLINE_PART, '');
  return rest === text ? text : withoutByline(rest);
}

function withoutReadMore(text: string): string {
  READ_MORE.lastIndex = Math.max(0, text.length - READ_MORE_REACH);
  return text.slice(0, READ_MORE.exec(text)?.index);
}

/** A footer with a paragraph to itself is known by the title in it, whatever its verb or its place. */
function withoutFooterLines(text: string, title: string): string {
  if (!text.includes('\n')) return text;
  return text.replace(FOOTER_LINE, (line, rest: string) =>
    startsWithTitle(rest, title) && FOOTER_ENDING.test(rest.slice(title.length)) ? '' : line,
  );
}

function startsWithTitle(text: string, title: string): boolean {
  return (
    text.length >= title.length && comparable(text.slice(0, title.length)) === comparable(title)
  );
}

function withoutFooter(text: string, title: string): string {
  const verbAt = /first|prv|прв/.test(text) ? text.search(FOOTER_VERB) : -1;
  if (verbAt < 0) return text;
  const nouns = [...text.slice(0, verbAt).matchAll(FOOTER_NOUN)];
  // "Vijest o ostavci se prvi put pojavila na mrežama" is news, so the words alone are no proof.
  const footer =
    nouns.find(({ 0: noun, index }) =>
      startsWithTitle(text.slice(index + noun.length, verbAt), title),
    ) ?? nouns.findLast(({ 0: noun, index }) => noun.startsWith('The') || text[index - 1] === '\n');
  return footer ? text.slice(0, footer.index).trimEnd() : text;
}
