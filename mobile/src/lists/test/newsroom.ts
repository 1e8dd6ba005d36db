import { MINUTE, newestFirst, PAGE_SIZE } from '@vrelo/core';
import { anArticle, aSource } from '../../../../core/test/builders';

/** The backend in memory. An answer holds what was stored when it was asked, however late it is. */
export class Newsroom {
  articles = new Map();
  sourceIds = ['miljacka', 'neretva', 'vrbas'];
  changes = [];
  keptChanges = 100;
  builtAt = 1;
  urgentAt = 1;

  /** Decides each request's fate. */
  network = () => ({ delay: 100, fails: false });
  requests = [];
  reads = 0;

  publish(fields = {}) {
    return this.write('added', anArticle({ publishedAt: Date.now(), ...fields }));
  }

  /** Newest first, a minute apart. */
  publishMany(count, fields = {}) {
    const newest = fields.publishedAt ?? Date.now() - MINUTE;
    return Array.from({ length: count }, (_, index) =>
      this.publish({ ...fields, publishedAt: newest - index * MINUTE }),
    );
  }

  edit(id, fields) {
    return this.write('updated', { ...this.articles.get(id), ...fields });
  }

  remove(id) {
    this.write('removed', this.articles.get(id));
    this.articles.delete(id);
  }

  setSources(ids) {
    this.sourceIds = ids;
    this.urgentAt = ++this.builtAt;
  }

  listOf(key) {
    return [...this.articles.values()]
      .filter(({ category, topicId }) =>
        ['latest', `category/${category}`, `topic/${topicId}`].includes(key),
      )
      .sort(newestFirst);
  }

  /** The requests and reads since the last call. */
  takeBill() {
    const { requests, reads } = this;
    Object.assign(this, { requests: [], reads: 0 });
    return { requests, reads };
  }

  fetchPage = (scope, after) => {
    const rest = this.listOf('latest')
      .filter((article) => !scope || article[scope.field] === scope.value)
      .filter((article) => !after || newestFirst(article, after) > 0);
    const articles = rest.slice(0, PAGE_SIZE);
    const next = articles.length === PAGE_SIZE ? { ...articles.at(-1) } : null;
    return this.answer(after ? 'nextPage' : 'firstPage', { articles, next }, articles.length);
  };

  fetchArticles = (ids) => {
    const articles = ids.flatMap((id) => this.articles.get(id) ?? []);
    return this.answer('byId', articles, articles.length);
  };

  fetchFrontPage = () =>
    this.answer('frontPage', {
      builtAt: this.builtAt,
      latestChange: this.changes.length,
      sources: this.sourceIds.map((id) => aSource({ id })),
      candidates: this.listOf('latest').slice(0, 40),
    });

  fetchChangeList = () =>
    this.answer('changeList', {
      latestChange: this.changes.length,
      frontPageBuiltAt: this.builtAt,
      frontPageUrgentAt: this.urgentAt,
      changes: this.changes.slice(-this.keptChanges),
    });

  write(kind, article) {
    const { id, sourceId, category, topicId, sourceCount, publishedAt } = article;
    this.articles.set(id, article);
    const number = this.changes.length + 1;
    this.changes.push({ number, kind, id, sourceId, category, topicId, sourceCount, publishedAt });
    this.builtAt++;
    if (article.isBreaking) this.urgentAt = this.builtAt;
    return article;
  }

  async answer(request, value, reads = 1) {
    const { delay = 100, fails = false } = this.network(request);
    this.requests.push(request);
    await new Promise((resolve) => setTimeout(resolve, delay));
    if (fails) throw new Error('unavailable');
    this.reads += Math.max(1, reads);
    return value;
  }
}
