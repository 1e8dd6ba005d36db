import type { Attributes } from '../media/embeddedMedia';
import { anyOf } from './boilerplate';

const SHARE_CLASS = anyOf(
  /shar(?:e(?:box|buttons?|links?|this)?|ing|iff|edaddy)(?![a-z]|[-_](?:enabled|content|quote))/,
  /social(?:[-_]?(?:icon|button|link|panel)|share|s?(?!\S))/,
  /addt(?:oany|his)|a2a_|essb_|ssba|mashsb|feedflare|fb-like/,
);
const BYLINE_CLASS = anyOf(
  /byline|posted-on|submitted|author[-_](?:box|info|bio)/,
  /(?:entry|post|article|node)[-_]{1,2}(?:meta|date|author|links)/,
  /field--name-(?:uid|created|title|field-tags)(?!\S)/,
);
/** A theme may put a prefix of its own before a name. `has-share` only describes a post. */
const CLUTTER_CLASS = new RegExp(
  String.raw`(?:^|\s)(?!has-|no-|tag-|category-)(?:[a-z\d]{1,20}[-_]{1,2}){0,3}(?:${SHARE_CLASS}|${BYLINE_CLASS})`,
  'i',
);
const SHARE_LINK = new RegExp(
  anyOf(
    /\/(?:sharer|share(?:article|\.php|\/url)?\/?(?:\?|$)|share-offsite|intent\/|pin\/create|add_to\/)/,
    /^(?:whatsapp:|viber:|mailto:\?)|wa\.me\/\?|whatsapp\.com\/send/,
  ),
  'i',
);

/** Whether an element holds share buttons, or the author and date that stand above a text. */
export function isClutter({ class: names = '', id = '', href = '' }: Attributes): boolean {
  return CLUTTER_CLASS.test(names) || CLUTTER_CLASS.test(id) || SHARE_LINK.test(href);
}

/** An author or a date, which is a byline unless a sentence surrounds it. */
export function isCredit(tag: string, { class: names = '', rel }: Attributes): boolean {
  if (tag === 'time' || tag === 'address' || rel === 'author') return true;
  return /^(?:auth?or|dat(?:e|um))(?!\S)/.test(names);
}

const SHARE_WORD = anyOf(
  /(?:Pod|D)(?:ij)?eli(?:te)?(?: (?:ovo|ovaj|ovu|članak|v(?:ij)?est|objavu|na|putem|sa? prijateljima))*/,
  /Под(?:иј)?ели(?:те)?(?: (?:ово|чланак|на))*|Share(?: (?:this|on))?|Tweet|Pin it|(?:Kopiraj|Copy) [Ll]ink/,
  /Facebooku?|Twitteru?|X|Vibera?|WhatsApp|Telegram|LinkedIn|Pinterest|Messenger|E-?mail|Print/,
  /Fejsbuku?|Tviteru?|Фејсбуку?|Твитеру?|Вибер|Вајбер|Телеграм/,
);
const SHARE_LABEL = `(?:(?:${SHARE_WORD})[ :|·•!]{0,3})`;
/** On lines of their own, or after the last sentence. */
const LABELS_AT_LINE_END = new RegExp(`(?<=^|[.!?…\\]"”“] )${SHARE_LABEL}{1,12}$\\n?`, 'gim');
/** WordPress strips an excerpt's tags, which runs the labels into the text. */
const LABELS_BEFORE_TEXT = new RegExp(`^${SHARE_LABEL}{2,12}(?=[A-ZČĆĐŠŽЂ-Я])`);

/** For the buttons that no markup gives away. */
export function withoutShareLabels(text: string): string {
  const isOneParagraph = !text.includes('\n') && /[.!?…]/.test(text.slice(-1));
  const rest = isOneParagraph ? text : text.replace(LABELS_AT_LINE_END, '').trim();
  return rest.replace(LABELS_BEFORE_TEXT, '');
}

const CREDIT = anyOf(
  /(?:Piš[eu]|PIŠE|Autor(?:i|ica|ka)?|AUTOR|Tekst|Izvor|Foto|FOTO|Datum|Пише|Аутор(?:ка)?|Извор):/,
  /(?:(?:Objavi|Napisa|Pripremi)(?:o|la|o\/la)|(?:Објави|Написа|Припреми)(?:о|ла)|Текст|Фото|Датум):/,
  /(?:Objavljeno|Ažurirano|Објављено|Ажурирано)(?::|(?= \d))|(?:Submitted|Posted|Published|Written) (?:by|on)|By(?= )/,
);
const WORD = '[a-zA-ZÀ-џ]{3,11}';
const DAY = String.raw`(?:${WORD}, )?(?:(?:\d\d?[./] ?(?:\d\d?[./] ?|${WORD},? )|${WORD} \d\d?, )\d{4}|\d{4}-\d\d-\d\d)\.?`;
const CLOCK = anyOf(/[ ,|/–-]{1,3}(?:[uу] )?\d\d?:\d\d(?::\d\d)?(?: ?h)?/);
const NAME = anyOf(/[a-zA-ZÀ-џ][a-zA-ZÀ-џ.]{0,20}(?:[ -][A-ZČĆĐŠŽЂ-Я][a-zA-ZÀ-џ.]{0,20}){0,3}/);
const BREAK = anyOf(/\n| ?[|•·] ?| [–—-] /);
/** One part of a byline. A date that opens a sentence has no credit, clock or break beside it. */
const BYLINE_PART = new RegExp(
  `^(?:${[
    // "Piše: Amra Hodžić, 7.1.2027."
    `(?:${CREDIT}).{0,50}?${DAY}(?:${CLOCK})?(?:${BREAK}| )`,
    // "Autor: A. H. |"
    `(?:${CREDIT}) (?:${NAME}(?:${BREAK})|.{1,50}\\n)`,
    // "Piše Amra Hodžić", on a line of its own.
    `(?:Piš[eu]|Пише) (?![a-zа-џ])${NAME}(?<!\\w\\w\\.)\\n`,
    // "Amra Hodžić | 7.1.2027. u 13:00"
    `(?:${NAME}(?:${BREAK}|, ))?${DAY}(?:(?:${CLOCK})?(?:${BREAK})(?:${NAME}\\n)?|${CLOCK} )`,
    // Any line that ends in a time with no full stop, and a user's name above it.
    `(?:\\S{1,30}\\n)?(?=.*\\n).{0,250}?${DAY}${CLOCK}\\n`,
  ].join('|')})(?![a-zčćđšžа-џ]| ?\\d\\d?:\\d|${DAY} [a-zčćđšžа-џ]{2})`,
);

/** Removes the author and the date from above a text. */
export function withoutByline(text: string): string {
  const rest = text.trimStart().replace(BYLINE_PART, '');
  return rest === text ? text : withoutByline(rest);
}
