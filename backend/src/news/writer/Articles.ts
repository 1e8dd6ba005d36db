import { oldestFirst } from '@vrelo/core';
import { union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { refs } from '../../db/refs';
import { aliasesOfStored } from '../../feeds/aliases';
import type { ArticleDraft } from '../../feeds/draft';
import { rowOf, type Row } from '../shards/row';
import { MissingError, storedArticleSchema, type StoredArticle } from '../stored';
import { Documents } from './Documents';
import type { Rows } from './Rows';

/** A field given as undefined is erased. */
export type ArticlePatch = Partial<Omit<StoredArticle, 'id' | 'publishedAt' | 'ingestedAt'>>;

export interface ArticleChange {
  /** Absent for a new article. A row stands in for a document that is gone or bad. */
  before?: StoredArticle | Row;
  /** Absent for an article that was removed, or found to be gone or bad. */
  after?: StoredArticle;
}

/** Any document keeps its article out, whatever it holds. */
const tombstoneSchema = z.looseObject({});

/** An article of release 1.0 gets them at its first change, which may come before the upgrade's. */
const knownAliasesOf = (article: StoredArticle) => article.aliases ?? aliasesOfStored(article);

/** The articles of one write. Each change reaches the article's document and its row. */
export class Articles {
  readonly documents: Documents<StoredArticle>;
  private readonly tombstones: Documents<z.infer<typeof tombstoneSchema>>;
  /** The rows that were dropped because their documents are gone or bad. */
  readonly lostRows = new Map<string, Row>();

  constructor(
    tx: Transaction,
    private readonly rows: Rows,
    private readonly now: number,
  ) {
    this.documents = new Documents(tx, refs.articles, storedArticleSchema);
    this.tombstones = new Documents(tx, refs.tombstones, tombstoneSchema);
  }

  /** One round trip for all, after which changing them reads no article. */
  async find(ids: readonly string[]): Promise<StoredArticle[]> {
    const found = await this.documents.find(ids);
    for (const id of ids) {
      const row = this.documents.get(id) ? undefined : this.rows.get(id);
      if (!row) continue;
      this.lostRows.set(id, row);
      this.rows.delete(id);
    }
    return found;
  }

  /** The articles of these events or topics, oldest first, among open shards and read documents. */
  atHand(field: 'eventId' | 'topicId', ids: readonly string[]): Map<string, Row[]> {
    const groups = new Map(ids.map((id): [string, Row[]] => [id, []]));
    const isWanted = (article: Row | StoredArticle) => groups.has(article[field] ?? '');
    const read = this.documents.known().filter(isWanted);
    const rows = [
      ...read.map((article) => rowOf(article, this.rows.get(article.id))),
      ...this.rows.filter((row) => isWanted(row) && !this.documents.isKnown(row.id)),
    ];
    for (const row of rows.sort(oldestFirst)) groups.get(row[field] ?? '')?.push(row);
    return groups;
  }

  /** Adds the drafts that were never stored, each as its own event, and returns their rows. */
  async add(drafts: readonly ArticleDraft[]): Promise<Row[]> {
    const unseenIds = drafts.map(({ id }) => id).filter((id) => !this.rows.get(id));
    await this.documents.find(unseenIds);
    const unstoredIds = unseenIds.filter((id) => !this.documents.exists(id));
    const newIds = new Set(await this.tombstones.absentAmong(unstoredIds));
    const added = [];
    for (const draft of drafts.filter(({ id }) => newIds.has(id))) {
      added.push(await this.put(articleOf(draft, this.now)));
    }
    return added;
  }

  async update(id: string, patch: ArticlePatch): Promise<void> {
    const [article] = await this.find([id]);
    if (!article) throw new MissingError('article', id);
    await this.put({ ...article, aliases: knownAliasesOf(article), ...patch });
  }

  /** Passes over those that are gone. */
  async updateAll(articles: readonly { id: string }[], patch: ArticlePatch): Promise<void> {
    for (const { id } of await this.find(articles.map((it) => it.id))) await this.update(id, patch);
  }

  /** For good, and a bad article too: a feed that still lists it does not bring it back. */
  async remove(id: string): Promise<void> {
    const [article] = await this.documents.find([id]);
    const content = article ?? this.documents.bad.get(id);
    if (!content) throw new MissingError('article', id);
    const time = z.number().safeParse(content.publishedAt).data;
    await this.rows.open([{ from: time ?? -Infinity, to: time ?? Infinity }]);
    await this.find([id]);
    this.rows.delete(id);
    this.documents.delete(id);
    this.tombstones.put(id, {
      removedAt: this.now,
      aliases: article ? knownAliasesOf(article) : [],
    });
  }

  /** Makes the rows of these articles again from their documents. */
  async remakeRows(ids: readonly string[]): Promise<StoredArticle[]> {
    const found = await this.find(ids);
    for (const article of found) await this.rows.put(rowOf(article));
    return found;
  }

  changes(): ArticleChange[] {
    return union(this.documents.changedIds(), [...this.lostRows.keys()]).map((id) => ({
      before: this.documents.stored(id) ?? this.lostRows.get(id),
      after: this.documents.get(id),
    }));
  }

  /** Returns by how many the articles grew. */
  write(revision: number): number {
    this.tombstones.write();
    return this.documents.write({ revision });
  }

  private async put(fields: StoredArticle): Promise<Row> {
    const article = this.documents.put(fields.id, fields);
    await this.rows.open([{ from: article.publishedAt, to: article.publishedAt }]);
    const row = rowOf(article, this.rows.get(article.id));
    await this.rows.put(row);
    return row;
  }
}

export function articleOf(draft: ArticleDraft, now: number): StoredArticle {
  return {
    ...draft,
    categoryScores: draft.categoryScores?.join(),
    eventId: draft.id,
    eventSourceIds: [draft.sourceId],
    topicId: null,
    isBreaking: false,
    isTop: false,
    sourceCount: 1,
    importance: 0,
    ingestedAt: now,
    revision: 0,
  };
}
