import { comparable } from './repeatedTitle';

export const anyOf = (...patterns: RegExp[]) => patterns.map(({ source }) => source).join('|');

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
/** After an unfinished sentence, only its capital tells the link from the text. */
const RUN_ON_READ_MORE = new RegExp(
  ` (?!Source)(?:${READ_MORE_WORDS})(?: ?(?:\\.{3}|[…»›>→]))?$`,
  'g',
);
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

/** A description scraped from the top of the page: the ticker, the menu and the counters. */
const PAGE_HEADER = /^BREAKING .{0,250} Naslovnica | \d+ komentara \d+ prikaza/;
const EMPTY_FIELD = /^(?:null|undefined)$/i;
const EXCERPT_MARK = /\s?[[(](?:…|\.{3})[\])]$/;

/** Removes what the portal's software added to a summary. */
export function withoutBoilerplate(text: string, title: string): string {
  if (PAGE_HEADER.test(text) || EMPTY_FIELD.test(text)) return '';
  const body = withoutFooter(withoutFooterLines(text, title), title)
    .replace(INSERTS, '')
    .replace(CONTINUE_READING, '');
  // WordPress cuts between words, which the space before the ellipsis tells `breaksOff`.
  return withoutReadMore(body)
    .trim()
    .replace(EXCERPT_MARK, (_, at: number, whole: string) =>
      /[.!?…]/.test(whole.charAt(at - 1)) ? '' : ' …',
    );
}

function withoutReadMore(text: string): string {
  READ_MORE.lastIndex = RUN_ON_READ_MORE.lastIndex = Math.max(0, text.length - READ_MORE_REACH);
  return text.slice(0, (READ_MORE.exec(text) ?? RUN_ON_READ_MORE.exec(text))?.index);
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
