import {
  TOPIC_ARCHIVE_AGE,
  topicSchema,
  topicSummaryOf,
  type Rankable,
  type Topic,
} from '@vrelo/core';
import { isEqual, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { readAll } from '../../db/readAll';
import { refs } from '../../db/refs';
import { articleTermsOf } from '../../topics/articleTerms';
import { MissingError } from '../stored';
import type { PendingArticles } from './PendingArticles';
import type { PendingRows } from './PendingRows';

type Member = Rankable & { sourceId: string };
type TopicPatch = Partial<Pick<Topic, 'title' | 'status' | 'mergedInto'>>;

interface OpenTopic {
  readonly stored: Topic | null;
  readonly joinedIds: Set<string>;
  topic: Topic;
  hasLostMembers: boolean;
}

/** The topics that one transaction has touched, and who joined and left them. */
export class PendingTopics {
  private readonly openTopics = new Map<string, OpenTopic>();

  constructor(
    private readonly tx: Transaction,
    private readonly rows: PendingRows,
    private readonly articles: PendingArticles,
    private readonly now: number,
  ) {}

  async find(ids: readonly string[]): Promise<Topic[]> {
    const unread = ids.filter((id) => !this.openTopics.has(id)).map((id) => refs.topics.doc(id));
    for (const snapshot of await readAll(this.tx, unread)) {
      const topic = topicSchema.parse(snapshot.data());
      this.track(topic, topic);
    }
    return ids.flatMap((id) => this.openTopics.get(id)?.topic ?? []);
  }

  /** `id` must be new. A topic that no article joins is not stored. */
  create(id: string, title: string): void {
    const { now } = this;
    const empty = { ...topicSummaryOf([]), lastArticleAt: now, mergedInto: null };
    this.track({ ...empty, id, title, createdAt: now, status: 'active' }, null);
  }

  async update(id: string, patch: TopicPatch): Promise<void> {
    const open = await this.require(id);
    open.topic = { ...open.topic, ...patch };
  }

  async join(id: string, articleId: string): Promise<void> {
    const open = await this.require(id);
    if (open.topic.mergedInto !== null) throw new MissingError('topic', id);
    open.topic = { ...open.topic, articleCount: open.topic.articleCount + 1 };
    open.joinedIds.add(articleId);
  }

  async leave(id: string, articleId: string): Promise<void> {
    const open = await this.require(id);
    open.topic = { ...open.topic, articleCount: open.topic.articleCount - 1 };
    open.joinedIds.delete(articleId);
    open.hasLostMembers = true;
  }

  /** Costs no reads unless the topic reaches back beyond the open shards. */
  async membersOf(id: string): Promise<Member[]> {
    const { topic } = await this.require(id);
    const atHand = this.rows.filter(({ topicId }) => topicId === id);
    return atHand.length === topic.articleCount ? atHand : this.articles.findInTopic(id);
  }

  joinedIds(): string[] {
    return [...this.openTopics.values()].flatMap(({ joinedIds }) => [...joinedIds]);
  }

  /** Brings each topic in line with its members, and returns those with a new `sourceCount`. */
  async settle(): Promise<Member[]> {
    const recounted = [];
    for (const open of this.openTopics.values()) recounted.push(await this.settleOne(open));
    return recounted.flat();
  }

  /** Search finds a topic through its headlines, and needs to be told of any other title. */
  namesAfter(storedNames: Readonly<Record<string, string>>): Record<string, string> {
    const names = new Map(Object.entries(storedNames));
    for (const [id, { stored, topic, joinedIds }] of this.openTopics) {
      const hasNewTitle = topic.title !== stored?.title;
      if (hasNewTitle || topic.articleCount === 0) names.delete(id);
      if (!hasNewTitle || topic.articleCount === 0) continue;
      const name = articleTermsOf(topic.title, '').title;
      const isHeadline = [...joinedIds].some((it) => this.rows.get(it)?.terms.title.includes(name));
      if (!isHeadline) names.set(id, name);
    }
    return Object.fromEntries(names);
  }

  write(): void {
    for (const { stored, topic } of this.openTopics.values()) {
      const ref = refs.topics.doc(topic.id);
      if (topic.articleCount === 0 && topic.mergedInto === null) this.tx.delete(ref);
      else if (!isEqual(stored, topic)) this.tx.set(ref, topicSchema.parse(topic));
    }
  }

  private async settleOne(open: OpenTopic): Promise<Member[]> {
    const { topic, hasLostMembers } = open;
    const joined = [...open.joinedIds].flatMap((id) => this.rows.get(id) ?? []);
    let { sourceIds } = topic;
    let lastArticleAt = Math.max(topic.lastArticleAt, newestTimeOf(joined));
    let recounted: Member[] = joined;

    if (hasLostMembers || joined.some(({ sourceId }) => !sourceIds.includes(sourceId))) {
      const members = await this.membersOf(topic.id);
      sourceIds = uniq(members.map(({ sourceId }) => sourceId)).sort();
      if (members.length > 0) lastArticleAt = newestTimeOf(members);
      if (sourceIds.length !== topic.sourceIds.length) recounted = members;
    }

    const status = this.now - newestTimeOf(joined) < TOPIC_ARCHIVE_AGE ? 'active' : topic.status;
    const atHand = this.rows.filter(({ topicId }) => topicId === topic.id);
    const summary = atHand.length === topic.articleCount ? topicSummaryOf(atHand) : {};
    open.topic = { ...topic, ...summary, sourceIds, lastArticleAt, status };
    return recounted.map((member) => ({ ...member, sourceCount: sourceIds.length }));
  }

  private async require(id: string): Promise<OpenTopic> {
    await this.find([id]);
    const open = this.openTopics.get(id);
    if (!open) throw new MissingError('topic', id);
    return open;
  }

  private track(topic: Topic, stored: Topic | null): void {
    this.openTopics.set(topic.id, { stored, topic, joinedIds: new Set(), hasLostMembers: false });
  }
}

function newestTimeOf(members: readonly Member[]): number {
  return Math.max(...members.map(({ publishedAt }) => publishedAt));
}
