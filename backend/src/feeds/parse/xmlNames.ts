/** The prefix by which we know each namespace. RSS's and Atom's own elements have none. */
const KNOWN_NAMESPACES: [uri: RegExp, prefix: string][] = [
  [/w3\.org\/2005\/atom|purl\.org\/atom\/ns|purl\.org\/rss\/1\.0\/?$|userland\.com\/rss2/i, ''],
  [/search\.yahoo\.com\/mrss/i, 'media:'],
  [/purl\.org\/rss\/1\.0\/modules\/content/i, 'content:'],
  [/purl\.org\/dc\/elements/i, 'dc:'],
  [/purl\.org\/dc\/terms/i, 'dcterms:'],
  [/22-rdf-syntax-ns/i, 'rdf:'],
];

const DECLARATION = 'xmlns:';

/** Names elements by their usual prefixes, whichever ones the document declared or forgot to. */
export class XmlNames {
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
