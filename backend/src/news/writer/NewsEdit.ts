import { changeSchema, TOP_STORY_WINDOW, type ArticleCursor, type Source } from '@vrelo/core';
import { compact, difference, isEqual, pick, sumBy, union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { LINK_WINDOW } from '../../topics/linkArticles';
import { cursorAbove, writeManifest, type Manifest } from '../shards/manifest';
import { Articles, type ArticleChange } from './Articles';
import { contendersAmong, pickCandidates, readCandidates } from './candidates';
import { Events } from './Events';
import { bytesOf, FRONT_PAGE_BYTES, PublicDocuments, type Announcement } from './PublicDocuments';
import { queueForFollowers } from './queueForFollowers';
import { Rows } from './Rows';
import { Sources } from './Sources';
import { Topics } from './Topics';

const BAD_ARTICLES_WATCHED = 200;

/** A change to any other field is no reason for a reader to download the article again. */
const ANNOUNCED_FIELDS = [
  ...['url', 'sourceId', 'title', 'summary', 'imageUrl', 'videoUrl'],
  ...['category', 'eventId', 'topicId', 'isBreaking', 'isTop'],
];

const announcementSchema = changeSchema.omit({ number: true });

/** All that one write can do to the news. Await each call before making the next. */
export class NewsEdit {
  readonly rows: Rows;
  readonly articles: Articles;
  readonly events: Events;
  readonly topics: Topics;
  readonly sources: Sources;
  /** As it will be written, but for the fields that `commit` derives. */
  readonly manifest: Manifest;
  /** Set for upkeep of old news, which would flood the change list and that no reader holds. */
  isUnannounced = false;
  private readonly toldIds = new Set<string>();

  private constructor(
    private readonly tx: Transaction,
    private readonly storedManifest: Manifest,
    private readonly published: PublicDocuments,
    private readonly now: number,
  ) {
    this.manifest = { ...storedManifest };
    this.rows = new Rows(tx, storedManifest.shards);
    this.articles = new Articles(tx, this.rows, now);
    this.events = new Events(this.articles, () => Math.max(now - LINK_WINDOW, this.wholeSince()));
    this.topics = new Topics(tx, this.articles, now);
    this.sources = new Sources(tx);
  }

  /** The rows of the last days are open from the start. */
  static async open(tx: Transaction, manifest: Manifest, now: number): Promise<NewsEdit> {
    const edit = new NewsEdit(tx, manifest, await PublicDocuments.read(tx, manifest, now), now);
    await edit.rows.open([{ from: now - LINK_WINDOW, to: Infinity }]);
    return edit;
  }

  /** Where a rebuild must go on, given the shards that this write has found lost. */
  rebuildBefore(): ArticleCursor | null {
    const { rebuildBefore } = this.manifest;
    const { lostUntil } = this.rows;
    const isLostAbove =
      lostUntil > -Infinity && lostUntil >= (rebuildBefore?.publishedAt ?? lostUntil);
    return isLostAbove ? cursorAbove(lostUntil) : rebuildBefore;
  }

  hasRecentRows(): boolean {
    return this.wholeSince() <= this.now - LINK_WINDOW;
  }

  /** Until then, the source's articles are a backlog, of which no follower is told. */
  finishFirstImport(sourceId: string): void {
    this.manifest.importedSourceIds = union(this.manifest.importedSourceIds, [sourceId]);
  }

  /** Queues a push for an article that has joined a topic, unless it came by a merge. */
  tellFollowers(articleId: string): void {
    this.toldIds.add(articleId);
  }

  /** Derives all that follows from the changes, and writes. Only `writeNews` calls it. */
  async commit(): Promise<void> {
    const { tx, now, manifest, articles, topics } = this;
    const sources = await this.sources.enabled(this.published.page?.sources);
    const candidates = await this.settle(sources);
    const news = this.isUnannounced ? [] : await this.announcements();
    // Until the day's rows are rebuilt, readers are better off with the page that they have.
    const versions =
      this.wholeSince() <= now - TOP_STORY_WINDOW
        ? this.published.write({ sources, candidates }, news, now)
        : { frontPageVersion: null };
    queueForFollowers(tx, this.newsForFollowers(), now);
    this.sources.write();

    const isWritten = [articles, topics].some(({ documents }) => documents.changedIds().length > 0);
    const revision = manifest.revision + Number(isWritten);
    const next: Manifest = {
      ...manifest,
      ...versions,
      revision,
      articleCount: manifest.articleCount + articles.write(revision),
      topicCount: manifest.topicCount + topics.documents.write({ revision }),
      shards: this.rows.write(),
      enabledSourceIds: sources.map(({ id }) => id),
      topicChoices: topics.choicesAfter(manifest.topicChoices),
      badArticleIds: this.badArticleIds(),
      rebuildBefore: this.rebuildBefore(),
    };
    if (!isEqual(next, this.storedManifest)) writeManifest(tx, next);
  }

  /** The time from which no row awaits a rebuild. */
  private wholeSince(): number {
    return (this.rebuildBefore()?.publishedAt ?? -Infinity) + 1;
  }

  /** Brings events and topics in line, and returns the front page's candidates. */
  private async settle(sources: readonly Source[]) {
    const { articles, now } = this;
    const sourceIds = sources.map(({ id }) => id);
    const stored = this.published.page?.candidates ?? [];
    const room = FRONT_PAGE_BYTES - sumBy(sources, bytesOf);
    for (;;) {
      const lostCount = articles.lostRows.size;
      await this.events.settle();
      await this.topics.settle();
      const today = this.rows.filter(({ publishedAt }) => now - publishedAt < TOP_STORY_WINDOW);
      const picked = pickCandidates(contendersAmong(today, sourceIds), now);
      const candidates = await readCandidates(picked, { articles, stored, room });
      // An article that turned out to be gone changes its event and its topic again.
      if (articles.lostRows.size === lostCount) return candidates;
    }
  }

  private async announcements(): Promise<Announcement[]> {
    const changes = this.articles.changes().filter(concernsReaders);
    const news = changes.flatMap(({ before, after }) => {
      const kind = !after ? 'removed' : before ? 'updated' : 'added';
      return before || after ? [announcementSchema.parse({ ...(after ?? before), kind })] : [];
    });
    const reports = await this.events.reportsOf(news.map(({ eventId }) => eventId));
    return news.map((announcement) => ({
      ...announcement,
      eventSourceIds: reports.get(announcement.eventId)?.at(-1)?.eventSourceIds ?? [],
    }));
  }

  private newsForFollowers() {
    const cameByMerge = ({ before }: ArticleChange) =>
      this.topics.documents.get(before?.topicId ?? '')?.mergedInto;
    const changes = this.articles.changes().filter((change) => !cameByMerge(change));
    return compact(changes.map(({ after }) => after)).filter(
      ({ id, sourceId }) =>
        this.toldIds.has(id) && this.storedManifest.importedSourceIds.includes(sourceId),
    );
  }

  private badArticleIds(): string[] {
    const { documents } = this.articles;
    const unread = this.manifest.badArticleIds.filter((id) => !documents.isKnown(id));
    const found = difference([...documents.bad.keys()], documents.changedIds());
    return [...unread, ...found].slice(-BAD_ARTICLES_WATCHED);
  }
}

function concernsReaders({ before, after }: ArticleChange): boolean {
  if (!before || !after) return true;
  const shown = (article: Record<string, unknown>) => pick(article, ANNOUNCED_FIELDS);
  const lostSourceIds = difference(before.eventSourceIds, after.eventSourceIds);
  return !isEqual(shown(before), shown(after)) || lostSourceIds.length > 0;
}
