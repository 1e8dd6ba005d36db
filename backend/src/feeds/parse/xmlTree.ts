import { decodeXML } from 'entities/decode';
import { Parser, type Handler } from 'htmlparser2';
import { FeedError, isChallengePage } from '../../http/FeedError';

const MAX_DEPTH = 500;
const MAX_ELEMENTS = 400_000;
const MAX_ITEMS = 50_000;

const FEED_ROOTS = new Set(['rss', 'feed', 'rdf:rdf', 'urlset']);
const HTML_START = /<(?:!doctype\s+html|html|head|body)[\s>]/i;
const FEED_START = /<(?:\w+:)?(?:rss|feed|rdf|urlset)[\s>]/i;
const CDATA_MARKS = /<!\[CDATA\[|\]\]>/g;
const CDATA_OR_STRAY_BRACKET =
  /<!\[CDATA\[[^]*?(?:\]\]>|$)|<(?!!--|![A-Z]|\?[a-z]|\/?[a-z_][\w:.-]*(?:[\s/][^<>]*)?>)/gi;

/** Names of elements and attributes are in lower case. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** The decoded text or, where there are child elements, the markup between the tags. */
  content: string;
}

/**
 * The root element of a feed. Forgives what portals get wrong, such as a bare `&` or `<` or an
 * unclosed tag, and never expands a declared entity.
 */
export function parseFeedXml(text: string): XmlElement {
  if (text.trim() === '') throw new FeedError('empty');
  const feedStart = text.search(FEED_START);
  if (HTML_START.test(feedStart < 0 ? text : text.slice(0, feedStart))) {
    throw new FeedError(isChallengePage(text) ? 'challenge' : 'htmlPage');
  }
  if (feedStart >= 0 && !text.includes('>', feedStart)) throw new FeedError('cutOff');
  return new TreeBuilder(withStrayBracketsEscaped(text)).build();
}

/** Not `replace`, which holds all its matches at once: millions of them would exhaust the memory. */
function withStrayBracketsEscaped(text: string): string {
  const parts = [];
  let start = 0;
  for (const { 0: match, index } of text.matchAll(CDATA_OR_STRAY_BRACKET)) {
    if (match !== '<') continue;
    if (parts.push(text.slice(start, index)) > MAX_ELEMENTS) throw new FeedError('notFeed');
    start = index + 1;
  }
  return [...parts, text.slice(start)].join('&lt;');
}

class TreeBuilder implements Partial<Handler> {
  private readonly names = new XmlNames();
  private readonly open: { element: XmlElement; contentStart: number }[] = [];
  private readonly parser = new Parser(this, {
    xmlMode: true,
    lowerCaseTags: true,
    lowerCaseAttributeNames: true,
    // The parser then skips over text at several times the speed, and little of it has an entity.
    decodeEntities: false,
  });
  private root: XmlElement | null = null;
  private elementCount = 0;
  private itemCount = 0;
  private lastItemStart = -1;
  private isInCdata = false;

  constructor(private readonly xml: string) {}

  build(): XmlElement {
    // Not `end`, which would close whatever a cut-off document left open.
    this.parser.write(this.xml);
    if (!this.root) throw new FeedError('notFeed');
    if (this.open.length > 0) throw new FeedError('cutOff');
    return this.root;
  }

  onattribute(name: string, value: string): void {
    this.names.declare(name, value);
  }

  onopentag(tag: string, attributes: Record<string, string>): void {
    if (++this.elementCount > MAX_ELEMENTS) throw new FeedError('tooLarge');
    if (this.open.length >= MAX_DEPTH) throw new FeedError('tooDeep', `> ${MAX_DEPTH}`);
    const name = this.names.usualName(tag);
    // Before the root there may be a server's warnings, in HTML.
    if (!this.root && !FEED_ROOTS.has(name)) {
      if (this.elementCount > MAX_DEPTH) throw new FeedError('notFeed');
      return;
    }
    if (isItem(name)) {
      if (++this.itemCount > MAX_ITEMS) throw new FeedError('tooLarge', `> ${MAX_ITEMS} <${name}>`);
      this.lastItemStart = this.parser.startIndex;
    }
    for (const key in attributes) attributes[key] = decodeXML(attributes[key] ?? '');
    const element = { name, attributes, children: [], content: '' };
    this.root ??= element;
    this.open.at(-1)?.element.children.push(element);
    this.open.push({ element, contentStart: this.parser.endIndex + 1 });
  }

  ontext(text: string): void {
    const element = this.open.at(-1)?.element;
    if (element?.children.length === 0) element.content += this.isInCdata ? text : decodeXML(text);
  }

  oncdatastart(): void {
    this.isInCdata = true;
  }

  oncdataend(): void {
    this.isInCdata = false;
  }

  onclosetag(): void {
    const closed = this.open.pop();
    if (!closed) return;
    // Items are no part of the text around them, or nested ones would be read again at each level.
    if (closed.element.children.length > 0 && this.lastItemStart < closed.contentStart) {
      closed.element.content = this.xml.slice(closed.contentStart, this.parser.startIndex);
    }
    if (this.open.length === 0) this.parser.pause();
  }
}

export const isItem = (name: string): boolean => name === 'item' || name === 'entry';

export function childNamed(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** The children that have one of `names`, in the order of `names`. */
export function childrenNamed(parent: XmlElement, ...names: string[]): XmlElement[] {
  const found = parent.children.filter(({ name }) => names.includes(name));
  return found.length < 2
    ? found
    : found.sort((a, b) => names.indexOf(a.name) - names.indexOf(b.name));
}

/** An element's content, the same whether it was escaped, in CDATA or written out as XHTML. */
export function contentOf(element: XmlElement | undefined): string {
  const content = element?.content ?? '';
  return (content.includes(']]>') ? content.replace(CDATA_MARKS, '') : content).trim();
}

/** The prefix by which we know each namespace. RSS's and Atom's own elements have none. */
const KNOWN_NAMESPACES: [uri: RegExp, prefix: string][] = [
  [/w3\.org\/2005\/atom|purl\.org\/atom\/ns|purl\.org\/rss\/1\.0\/?$|userland\.com\/rss2/i, ''],
  [/search\.yahoo\.com\/mrss/i, 'media:'],
  [/purl\.org\/rss\/1\.0\/modules\/content/i, 'content:'],
  [/purl\.org\/dc\/elements/i, 'dc:'],
  [/purl\.org\/dc\/terms/i, 'dcterms:'],
  [/22-rdf-syntax-ns/i, 'rdf:'],
  [/sitemaps\.org\/schemas\/sitemap\//i, ''],
  [/sitemap-news/i, 'news:'],
  [/sitemap-image/i, 'image:'],
  [/sitemap-video/i, 'video:'],
];

const DECLARATION = 'xmlns:';

/** Names elements by their usual prefixes, whichever ones the document declared or forgot to. */
class XmlNames {
  private readonly prefixes = new Map([['atom:', '']]);

  declare(attribute: string, uri: string): void {
    if (!attribute.startsWith(DECLARATION)) return;
    const known = KNOWN_NAMESPACES.find(([pattern]) => pattern.test(uri));
    if (known) this.prefixes.set(`${attribute.slice(DECLARATION.length)}:`, known[1]);
  }

  usualName(name: string): string {
    const localStart = name.indexOf(':') + 1;
    if (localStart === 0) return name;
    const prefix = this.prefixes.get(name.slice(0, localStart));
    return prefix === undefined ? name : prefix + name.slice(localStart);
  }
}
