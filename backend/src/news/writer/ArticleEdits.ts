import { importanceOf, type Article } from '@vrelo/core';
import { isEqual, toMerged } from 'es-toolkit';
import type { ArticleDraft } from '../../feeds/draft';
import { MissingError } from '../stored';
import { rowOf, type Row } from '../shards/row';
import type { PendingArticles } from './PendingArticles';
import type { PendingPages } from './PendingPages';
import type { PendingRows } from './PendingRows';
import type { PendingTopics } from './PendingTopics';

type Fixed = 'id' | 'sourceId' | 'publishedAt' | 'ingestedAt';
type Derived = 'importance' | 'sourceCount';
export type ArticlePatch = Partial<Omit<Article, Fixed | Derived>>;

interface Pending {
  articles: PendingArticles;
  rows: PendingRows;
  topics: PendingTopics;
  pages: PendingPages;
}

/** Carries each change of an article to its document, its row, its topic and the change list. */
export class ArticleEdits {
  constructor(
    private readonly pending: Pending,
    private readonly now: number,
  ) {}

  /** One round trip for all, after which changing them reads nothing more. */
  find(ids: readonly string[]): Promise<Article[]> {
    return this.pending.articles.find(ids);
  }

  /** Adds the drafts that were never stored before, and returns their rows. */
  async add(drafts: readonly ArticleDraft[]): Promise<Row[]> {
    const { articles, rows } = this.pending;
    const unseenIds = drafts.map(({ id }) => id).filter((id) => !rows.get(id));
    const newIds = new Set(unseenIds);
    for (const { id } of await articles.find(unseenIds)) newIds.delete(id);
    for (const id of await articles.buriedAmong([...newIds])) newIds.delete(id);

    const alone = { topicId: null, sourceCount: 1, isBreaking: false, isTop: false };
    const added = [];
    for (const draft of drafts.filter(({ id }) => newIds.has(id))) {
      const ownEvent = { eventId: draft.id, eventSourceIds: [draft.sourceId] };
      added.push(
        await this.put('added', { ...draft, ...alone, ...ownEvent, ingestedAt: this.now }),
      );
    }
    return added;
  }

  async update(id: string, patch: ArticlePatch): Promise<void> {
    const before = await this.open(id);
    const after = toMerged(before, patch);
    if (isEqual(before, after)) return;
    if (after.topicId !== before.topicId) {
      if (before.topicId !== null) await this.pending.topics.leave(before.topicId, id);
      if (after.topicId !== null) await this.pending.topics.join(after.topicId, id);
    }
    await this.put('updated', after.topicId === null ? { ...after, sourceCount: 1 } : after);
  }

  /** For good: a feed that still lists the article does not bring it back. */
  async remove(id: string): Promise<void> {
    const article = await this.open(id);
    await this.expire(article);
    this.pending.pages.announce('removed', article);
  }

  /** Removes a row of an open shard unannounced, since no reader's list reaches that far back. */
  async expire({ id, topicId }: Pick<Row, 'id' | 'topicId'>): Promise<void> {
    if (topicId !== null) await this.pending.topics.leave(topicId, id);
    this.pending.articles.bury(id);
    this.pending.rows.delete(id);
  }

  private async open(id: string): Promise<Article> {
    const [article] = await this.find([id]);
    if (!article) throw new MissingError('article', id);
    await this.pending.rows.open([{ from: article.publishedAt, to: article.publishedAt }]);
    return article;
  }

  private async put(kind: 'added' | 'updated', fields: Omit<Article, 'importance'>): Promise<Row> {
    const { articles, rows, pages } = this.pending;
    const article = { ...fields, importance: importanceOf(fields, this.now) };
    const row = rowOf(article, rows.get(article.id));
    articles.put(article);
    await rows.put(row);
    pages.announce(kind, article);
    return row;
  }
}
