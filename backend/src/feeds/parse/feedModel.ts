/** A feed's bytes, and what is known about where they came from. */
export interface FeedDocument {
  bytes: Buffer;
  /** Anything but an http(s) url, such as a file's path, gives relative links no base. */
  url: string;
  contentType: string | null;
  /** An editor's choice, for a feed that declares the wrong one. */
  encoding?: string | null;
}

/** News sitemaps and every version of RSS and Atom are read into this one model. */
export interface ParsedFeed {
  items: FeedItem[];
  logoUrl: string | null;
  /** It is WordPress's, which keeps older items under `?paged=2`. */
  isPaged: boolean;
}

export interface FeedItem {
  url: URL | null;
  /** Empty if there is none. */
  guid: string;
  titleHtml: string;
  /** The description, then the full content. */
  bodies: ItemBody[];
  /** As written, the time of publication before the time of the last change. */
  dates: string[];
  tags: string[];
  attachments: MediaFile[];
  /** What `xml:base` says. Without it, media are relative to the article. */
  base: string | null;
}

export interface ItemBody {
  html: string;
  base: string | null;
}

/** A file that an item points at, with whatever the item claims about it. */
export interface MediaFile {
  address: string;
  /** A MIME type, its first half alone ("image"), or empty. */
  type: string;
  width: number | null;
  height: number | null;
  isThumbnail?: boolean;
}
