import {
  importanceOf,
  listedAmong,
  TOPIC_ARCHIVE_AGE,
  topicSchema,
  topicSummaryOf,
} from '@vrelo/core';
import { compact, groupBy, isEmptyObject, pick, union, uniq, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { refs } from '../../db/refs';
import { articleTermsOf } from '../../topics/articleTerms';
import { mostTypical } from '../../topics/similarity';
import { topicTitleOf } from '../../topics/topicTitle';
import type { Manifest } from '../shards/manifest';
import type { Row } from '../shards/row';
import { MissingError, storedTopicSchema, topicChoicesSchema, type StoredTopic } from '../stored';
import type { ArticleChange, Articles } from './Articles';
import { Documents } from './Documents';
import { changesEvent } from './Events';

/** What is kept of a bad topic. The rest follows from its articles. */
const salvageSchema = topicChoicesSchema.extend({ title: topicSchema.shape.title });

type TopicPatch = Partial<
  Pick<StoredTopic, 'title' | 'namedAt' | 'dismissedIds' | 'status' | 'lastArticleAt'>
>;

/** The topics of one write. Articles join and leave by their `topicId`, and the rest follows. */
export class Topics {
  readonly documents: Documents<StoredTopic>;
  private readonly createdIds = new Set<string>();
  private readonly recheckedIds = new Set<string>();

  constructor(
    tx: Transaction,
    private readonly articles: Articles,
    private readonly now: number,
  ) {
    this.documents = new Documents(tx, refs.topics, storedTopicSchema);
  }

  find(ids: readonly string[]): Promise<StoredTopic[]> {
    return this.documents.find(ids);
  }

  /** `id` must be new. Without an editor's `name` it takes a headline. Left empty, it is not stored. */
  create(id: string, name?: string): void {
    this.createdIds.add(id);
    this.documents.put(id, { ...this.blank(id), ...(name && { title: name, namedAt: this.now }) });
  }

  async update(id: string, patch: TopicPatch): Promise<void> {
    const [topic] = await this.find([id]);
    if (!topic) throw new MissingError('topic', id);
    this.documents.put(id, { ...topic, ...patch });
  }

  /** Oldest first, at a read each. */
  async membersOf(id: string): Promise<Row[]> {
    await this.loadMembers([id]);
    return this.articles.atHand('topicId', [id]).get(id) ?? [];
  }

  /** Has `settle` count a topic afresh, and make it again if it is gone. */
  recheck(id: string): void {
    this.recheckedIds.add(id);
  }

  /** A topic that only grew is added to, which reads no member. Any other is counted afresh. */
  async settle(): Promise<void> {
    const changes = this.articles.changes();
    const moves = changes.filter(
      (it) => changesEvent(it) || it.before?.topicId !== it.after?.topicId,
    );
    const left = groupBy(moves, ({ before }) => before?.topicId ?? '');
    const movedIds = new Set(moves.map(({ after }) => after?.id));
    const ids = union(changes.flatMap(topicIdsOf), [...this.recheckedIds]);
    await this.find(ids);

    const isLost = (id: string) => !this.documents.stored(id) && !this.createdIds.has(id);
    const recountedIds = ids.filter((id) => id in left || this.recheckedIds.has(id) || isLost(id));
    await this.loadMembers(recountedIds);

    const titleArticleIds = new Map<string, string>();
    for (const [id, members] of this.articles.atHand('topicId', ids)) {
      const stored = this.documents.stored(id);
      const joined = members.filter((member) => movedIds.has(member.id));
      const summary =
        stored && !recountedIds.includes(id)
          ? grownSummaryOf(stored, joined, members)
          : topicSummaryOf(members);
      const topic = { ...(this.documents.get(id) ?? this.salvaged(id)), ...summary };
      if (topic.articleCount === 0) {
        this.close(topic, left[id] ?? []);
        continue;
      }
      const isRevived = joined.some((it) => this.now - it.publishedAt < TOPIC_ARCHIVE_AGE);
      const status = isRevived || topic.mergedInto ? 'active' : topic.status;
      const isSplit = left[id]?.some(({ after }) => after && after.topicId !== id);
      const wasSplit = isSplit ? true : topic.wasSplit;
      this.documents.put(id, { ...topic, status, wasSplit, mergedInto: null });
      const typical = titleArticleOf(topic, members);
      if (typical) titleArticleIds.set(id, typical);
    }
    await this.retitle(titleArticleIds);
    await this.countSources(ids);
  }

  /** The manifest's copy of what editors chose, brought up to date with the topics at hand. */
  choicesAfter(stored: Manifest['topicChoices']): Manifest['topicChoices'] {
    const others = Object.entries(stored).filter(([id]) => !this.documents.isKnown(id));
    const own = this.documents.known().map((topic) => [topic.id, choicesOf(topic)] as const);
    return Object.fromEntries([...others, ...own.filter(([, it]) => !isEmptyObject(it))]);
  }

  private async loadMembers(ids: readonly string[]): Promise<void> {
    await this.articles.documents.load('topicId', ids);
    // A row that the query did not bring has lost its document.
    const members = [...this.articles.atHand('topicId', ids).values()].flat();
    await this.articles.find(members.map(({ id }) => id));
  }

  /** An empty topic points to where its articles went, so that follows and links carry over. */
  private close(topic: StoredTopic, leavers: readonly ArticleChange[]): void {
    const { id, mergedInto: earlier } = topic;
    if (earlier) return;
    const mergedInto = leavers.find(({ after }) => after?.topicId)?.after?.topicId;
    if (!mergedInto) this.documents.delete(id);
    else
      this.documents.put(id, { ...topic, mergedInto, status: 'archived', lastArticleAt: this.now });
  }

  /** Titles each topic with its article's headline, and reads only articles that are new to that. */
  private async retitle(articleIds: ReadonlyMap<string, string>): Promise<void> {
    const changed = [...articleIds].filter(
      ([id, it]) => this.documents.get(id)?.titleArticleId !== it,
    );
    await this.articles.find(changed.map(([, articleId]) => articleId));
    for (const [id, titleArticleId] of articleIds) {
      const topic = this.documents.get(id);
      const article = this.articles.documents.get(titleArticleId);
      if (!topic || !article) continue;
      this.documents.put(id, { ...topic, titleArticleId, title: topicTitleOf(article.title) });
    }
  }

  /** Only in the articles being written and each topic's newest, which is the one that ranks. */
  private async countSources(topicIds: readonly string[]): Promise<void> {
    const sourceCountOf = ({ topicId }: Pick<Row, 'topicId'>) =>
      this.documents.get(topicId ?? '')?.sourceIds.length || 1;
    const newest = [...this.articles.atHand('topicId', topicIds).values()].map((it) => it.at(-1));
    const due = [
      ...compact(this.articles.changes().map(({ after }) => after)),
      ...compact(newest).filter((row) => row.sourceCount !== sourceCountOf(row)),
    ];
    for (const article of await this.articles.find(uniq(due.map(({ id }) => id)))) {
      const sourceCount = sourceCountOf(article);
      const importance = importanceOf({ ...article, sourceCount }, this.now);
      await this.articles.update(article.id, { sourceCount, importance });
    }
  }

  private salvaged(id: string): StoredTopic {
    return { ...this.blank(id), ...salvageSchema.safeParse(this.documents.bad.get(id)).data };
  }

  private blank(id: string): StoredTopic {
    const start = { createdAt: this.now, status: 'active', mergedInto: null, revision: 0 } as const;
    return { id, title: id, ...start, ...topicSummaryOf([]) };
  }
}

const topicIdsOf = ({ before, after }: ArticleChange) => compact([before?.topicId, after?.topicId]);

/** `atHand` has every report of the events of those that `joined`. */
function grownSummaryOf(stored: StoredTopic, joined: readonly Row[], atHand: readonly Row[]) {
  const added = topicSummaryOf(joined);
  const eventIds = new Set(joined.map(({ eventId }) => eventId));
  const reports = atHand.filter(({ eventId }) => eventIds.has(eventId));
  const knownEventIds = uniq(reports.filter((it) => !joined.includes(it)).map((it) => it.eventId));
  const events = uniqBy([...topicSummaryOf(reports).events, ...stored.events], ({ id }) => id);
  const sourceIds = union(stored.sourceIds, added.sourceIds).sort();
  const countOf = (id: string) => (stored.articleCounts[id] ?? 0) + (added.articleCounts[id] ?? 0);
  return {
    firstArticleAt: Math.min(
      stored.firstArticleAt ?? stored.createdAt,
      added.firstArticleAt ?? Infinity,
    ),
    lastArticleAt: Math.max(stored.lastArticleAt, added.lastArticleAt),
    articleCount: stored.articleCount + joined.length,
    articleCounts: Object.fromEntries(sourceIds.map((id) => [id, countOf(id)])),
    sourceIds,
    eventCount: stored.eventCount + eventIds.size - knownEventIds.length,
    events: listedAmong(events),
  };
}

/** None if an editor named it. It is chosen afresh only when most of the articles are at hand. */
function titleArticleOf(topic: StoredTopic, atHand: readonly Row[]): string | undefined {
  if (topic.namedAt !== undefined) return undefined;
  return 2 * atHand.length > topic.articleCount ? mostTypical(atHand)?.id : topic.titleArticleId;
}

/** The linker never meets an archived topic, so only its name is kept. */
function choicesOf(topic: StoredTopic): Manifest['topicChoices'][string] {
  const { namedAt, title, status, mergedInto } = topic;
  if (mergedInto) return {};
  return {
    ...(namedAt !== undefined && { namedAt, name: articleTermsOf(title, '').title }),
    ...(status === 'active' && pick(topic, ['wasSplit', 'dismissedIds'])),
  };
}
