import { MINUTE, newestFirst, oldestFirst, PAGE_SIZE } from '@vrelo/core';
import { anArticle, aSource } from '../../../../core/test/builders';

const sourcesOf = (reports) => [...new Set(reports.map(({ sourceId }) => sourceId))];

/** The backend in memory. An answer holds what was stored when it was asked, however late it is. */
export class Newsroom {
  articles = new Map();
  sourceIds = ['miljacka', 'neretva', 'vrbas'];
  changes = [];
  keptChanges = 100;
  toldMatches = PAGE_SIZE;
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

  /** Another report of an article's event. */
  report({ eventId, category, topicId }, sourceId, fields = {}) {
    return this.publish({ eventId, category, topicId, sourceId, ...fields });
  }

  merge(eventId, { eventId: into, category, topicId }) {
    for (const { id } of this.reportsOf(eventId))
      this.edit(id, { eventId: into, category, topicId });
  }

  edit(id, fields) {
    return this.write('updated', { ...this.articles.get(id), ...fields });
  }

  remove(id) {
    this.write('removed', this.articles.get(id));
  }

  setSources(ids) {
    this.sourceIds = ids;
    this.urgentAt = ++this.builtAt;
  }

  listOf(key) {
    return [...this.articles.values()]
      .filter(({ category, topicId, sourceId, title }) =>
        ['latest', `category/${category}`, `topic/${topicId}`, `source/${sourceId}`]
          .concat(title.split(' ').map((word) => `search/${word}`))
          .includes(key),
      )
      .sort(newestFirst);
  }

  /** Oldest first. */
  reportsOf(eventId) {
    return [...this.articles.values()].filter((it) => it.eventId === eventId).sort(oldestFirst);
  }

  /** The requests and reads since the last call. */
  takeBill() {
    const { requests, reads } = this;
    Object.assign(this, { requests: [], reads: 0 });
    return { requests, reads };
  }

  fetchPage = (scope, after, key = 'latest') => {
    const rest = this.listOf(key)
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

  fetchSearchPage = async ({ query, after }) => {
    const { articles, next } = await this.fetchPage(null, after, `search/${query}`);
    return { hits: articles.map((article) => ({ article })), next };
  };

  fetchNewMatches = ({ queries, since }) => {
    const matchesOf = (query) =>
      this.listOf(`search/${query}`)
        .filter(({ publishedAt }) => publishedAt > since)
        .slice(0, this.toldMatches)
        .map(({ id, eventId, sourceId, publishedAt }) => ({ id, eventId, sourceId, publishedAt }));
    return this.answer('newMatches', queries.map(matchesOf));
  };

  fetchFrontPage = () =>
    this.answer('frontPage', {
      builtAt: this.builtAt,
      latestChange: this.changes.length,
      sources: this.sourceIds.map((id) => aSource({ id })),
      candidates: this.listOf('latest')
        .slice(0, 40)
        .map((it) => ({ ...it, eventSourceIds: sourcesOf(this.reportsOf(it.eventId)) })),
    });

  fetchChangeList = () =>
    this.answer('changeList', {
      revision: this.builtAt,
      latestChange: this.changes.length,
      frontPageBuiltAt: this.builtAt,
      frontPageUrgentAt: this.urgentAt,
      changes: this.changes.slice(-this.keptChanges),
    });

  write(kind, article) {
    const { id, sourceId, category, topicId, eventId, publishedAt } = article;
    if (kind === 'removed') this.articles.delete(id);
    else this.articles.set(id, article);
    const reports = this.reportsOf(eventId);
    reports.forEach((report, index) => {
      const eventSourceIds = sourcesOf(reports.slice(0, index + 1));
      this.articles.set(report.id, { ...report, eventSourceIds });
    });
    const change = { kind, id, sourceId, category, topicId, eventId, publishedAt };
    const number = this.changes.length + 1;
    this.changes.push({ ...change, number, eventSourceIds: sourcesOf(reports) });
    this.builtAt++;
    if (article.isBreaking) this.urgentAt = this.builtAt;
    return this.articles.get(id);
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
