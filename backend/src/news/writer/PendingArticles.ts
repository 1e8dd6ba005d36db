import { articleSchema, type Article } from '@vrelo/core';
import { chunk } from 'es-toolkit';
import { FieldPath, type Transaction } from 'firebase-admin/firestore';
import { readAll } from '../../db/readAll';
import { refs } from '../../db/refs';

const IDS_PER_QUERY = 30;

type Coverage = Pick<Article, 'sourceCount' | 'importance'>;

/** Article documents and tombstones, as one transaction has read and changed them. */
export class PendingArticles {
  /** Null stands for an article that does not exist, or no longer does. */
  private readonly known: Map<string, Article | null>;
  private readonly changedIds = new Set<string>();
  /** Written without reading the article, which keeps a growing topic cheap. */
  private readonly coverage = new Map<string, Coverage>();

  constructor(
    private readonly tx: Transaction,
    alreadyRead: readonly Article[],
  ) {
    this.known = new Map(alreadyRead.map((article) => [article.id, article]));
  }

  async find(ids: readonly string[]): Promise<Article[]> {
    const unread = ids.filter((id) => !this.known.has(id)).map((id) => refs.articles.doc(id));
    const snapshots = await readAll(this.tx, unread);
    for (const { id } of unread) this.known.set(id, null);
    for (const found of snapshots) this.known.set(found.id, articleSchema.parse(found.data()));
    return ids.flatMap((id) => this.current(id) ?? []);
  }

  async findInTopic(topicId: string): Promise<Article[]> {
    const { docs } = await this.tx.get(refs.articles.where('topicId', '==', topicId));
    for (const found of docs) {
      if (!this.known.has(found.id)) this.known.set(found.id, articleSchema.parse(found.data()));
    }
    const articles = await this.find([...this.known.keys()]);
    return articles.filter((article) => article.topicId === topicId);
  }

  /** A query, because it costs one read when it finds nothing, where a look-up costs one an id. */
  async buriedAmong(ids: readonly string[]): Promise<Set<string>> {
    const answers = await Promise.all(
      chunk(ids, IDS_PER_QUERY).map((some) =>
        this.tx.get(refs.tombstones.where(FieldPath.documentId(), 'in', some)),
      ),
    );
    return new Set(answers.flatMap(({ docs }) => docs.map(({ id }) => id)));
  }

  put(article: Article): void {
    this.known.set(article.id, articleSchema.parse(article));
    this.changedIds.add(article.id);
  }

  bury(id: string): void {
    this.known.set(id, null);
    this.changedIds.add(id);
  }

  setCoverage(id: string, coverage: Coverage): void {
    this.coverage.set(id, coverage);
  }

  write(now: number): void {
    for (const id of this.changedIds) {
      const article = this.current(id);
      if (article) this.tx.set(refs.articles.doc(id), article);
      else this.tx.delete(refs.articles.doc(id)).set(refs.tombstones.doc(id), { buriedAt: now });
    }
    for (const [id, coverage] of this.coverage) {
      if (!this.changedIds.has(id)) this.tx.update(refs.articles.doc(id), coverage);
    }
  }

  private current(id: string): Article | null {
    const article = this.known.get(id);
    return article ? { ...article, ...this.coverage.get(id) } : null;
  }
}
