import { comparable } from './repeatedTitle';

/** "The post TITLE appeared first on PORTAL", as WordPress and its translators word it. */
const FOOTER_VERB =
  /\s(?:appeared first|first appeared|(?:se|je) prv(?:i puta?|o) (?:pojavi|objavlj)\S*|(?:se |je )?(?:pojav|objavlj)\S* (?:se |je )?prv(?:i puta?|o)|prv(?:i puta?|o) (?:se|je) (?:pojav|objavlj)\S*|(?:се|је) прв(?:и пут|о) (?:појави|објављ)\S*|(?:се |је )?(?:појав|објављ)\S* (?:се |је )?прв(?:и пут|о)) (?:on|na|на)\s.{1,150}$/s;
const FOOTER_NOUN =
  /(?<=^|[\s.…\]])(?:The post|The article|Post|Vijest|Vest|Objava|Članak|Tekst|Вијест|Вест|Објава|Чланак|Текст)\s/g;

const READ_MORE =
  /(?<=^|[.!?…\]"”“]\s?|\n)[[(]?(?:Read more|Pročitaj(?:te)? (?:više|još|cijeli \S+)|Saznaj(?:te)? više|Opširnije|Detaljnije|Više|Прочитај(?:те)? више|Опширније|Детаљније)(?: na \S+)?[\s.…:»›>→\])]*$/i;
const CONTINUE_READING = /(?:Continue reading|Nastavi(?:te)? (?:čitati|sa? čitanjem)).{0,320}$/s;
const INSERTS =
  /(?:Tekst|Članak) se nastavlja (?:ispod|nakon) oglasa\s?|View this post on Instagram(?:\sA post shared by [^)]{0,80}\)?)?\s?|\(adsbygoogle =.{0,60}?\.push\(\{\}\);?\s?|\[caption .{0,600}?\[\/caption\]\s?|\[\/?(?:gallery|embed|video|vc_\w+)(?: \w+=[^\]]{0,300})\]\s?|\[\/\w+\]\s?|^https?:\/\/\S+\s?|:=:https?:\/\/\S+/g;

/** A description scraped from the top of the page: the ticker, the menu and the counters. */
const PAGE_HEADER = /^BREAKING .{0,250} Naslovnica | \d+ komentara \d+ prikaza/;
const EXCERPT_MARK = /\s?[[(](?:…|\.{3})[\])]$/;

/** Removes what the portal's software added to a summary. */
export function withoutBoilerplate(text: string, title: string): string {
  if (PAGE_HEADER.test(text)) return '';
  return withoutFooter(text, title)
    .replace(INSERTS, '')
    .replace(CONTINUE_READING, '')
    .replace(READ_MORE, '')
    .trim()
    .replace(EXCERPT_MARK, (_, at: number, whole: string) =>
      /[.!?…]/.test(whole.charAt(at - 1)) ? '' : '…',
    );
}

function withoutFooter(text: string, title: string): string {
  const verbAt = text.search(FOOTER_VERB);
  if (verbAt < 0) return text;
  const nouns = [...text.slice(0, verbAt).matchAll(FOOTER_NOUN)];
  // "Vijest o ostavci se prvi put pojavila na mrežama" is news, so the words alone are no proof.
  const footer =
    nouns.find(({ 0: noun, index }) =>
      comparable(text.slice(index + noun.length, verbAt)).startsWith(comparable(title)),
    ) ?? nouns.findLast(({ 0: noun, index }) => noun.startsWith('The') || text[index - 1] === '\n');
  return footer ? text.slice(0, footer.index).trimEnd() : text;
}
