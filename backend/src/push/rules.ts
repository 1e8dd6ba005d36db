import { HELD_BACK_REASONS, HOUR, newestFirst, type HeldBack, type PushContent } from '@vrelo/core';
import { memoize, sumBy, zipObject } from 'es-toolkit';
import { localDay } from '../localDay';
import type { SourcedArticle } from './articles';
import type { Device } from './device';
import { ledgerOf, ledgerWithout, type Ledger } from './ledger';
import { wordEditorPush, wordTopicPush } from './wording';

const DAILY_CAP = 5;
export const TOPIC_PAUSE = 2 * HOUR;
/** Keeps a record far below Firestore's limit on size, which would fail its whole batch. */
const REMEMBERED_ARTICLES_LIMIT = 2000;

/** What one device gets. With no field set, there is nothing to tell it. */
export interface Verdict {
  /** The push, its entries, and the ledger with them, which is stored before it is sent. */
  claim?: { content: PushContent; entries: Partial<Ledger>; ledger: Ledger };
  heldFor?: keyof HeldBack;
  retryAt?: number;
}

interface EditorPush {
  id: string;
  article: SourcedArticle;
  text: string;
  /** Whether the transport never answered for an earlier push to this device. */
  wasUnconfirmed: (pushId: string) => boolean;
  includesUnconfirmed?: boolean;
}

export function judgeEditorPush(device: Device, push: EditorPush, clock: Clock): Verdict {
  const { id, sourceId, publishedAt, isBreaking } = push.article;
  const { now } = clock;
  const earlier = {
    editorPushes: device.ledger.editorPushes.filter(({ articleId }) => articleId === id),
    articles: device.ledger.articles.filter((it) => it.id === id && it.isShown),
  };
  const isUnconfirmed = earlier.editorPushes.some(({ pushId }) => push.wasUnconfirmed(pushId));
  // Sent again, a push takes the place of the unconfirmed one among the day's five.
  const ledger = isUnconfirmed ? ledgerWithout(device.ledger, earlier) : device.ledger;
  const today = clock.dayIn(device.timezone);
  // A push counts until its day is over in both zones, so that travel starts no new allowance.
  const sentToday = ledger.editorPushes.filter((it) => it.at >= today.start || now < it.dayEnd);

  if (earlier.articles.length > 0 && !isUnconfirmed) return { heldFor: 'alreadySent' };
  if (device.hiddenSourceIds.includes(sourceId)) return { heldFor: 'hiddenSource' };
  if (sentToday.length >= DAILY_CAP) return { heldFor: 'dailyCap' };
  if (today.quietUntil !== null && !isBreaking) return { heldFor: 'quietHours' };
  if (isUnconfirmed && !push.includesUnconfirmed) return { heldFor: 'unconfirmed' };

  const entries = {
    editorPushes: [{ at: now, dayEnd: today.end, articleId: id, pushId: push.id }],
    articles: [{ id, publishedAt, isShown: true }],
  };
  const content = wordEditorPush(push.article, push.text, device.language);
  return { claim: { content, entries, ledger: ledgerOf([ledger, entries], now) } };
}

interface Arrival extends SourcedArticle {
  arrivedAt: number;
  /** It is the first report of its event. */
  startsEvent: boolean;
}

interface TopicNews {
  topicId: string;
  title: string;
  /** The topic's own id, and those of the topics that were merged into it. */
  knownAs: readonly string[];
  articles: readonly Arrival[];
}

export function judgeTopicPush(device: Device, news: TopicNews, clock: Clock): Verdict {
  const { now } = clock;
  const { untold, lead } = untoldArticles(device, news);
  if (!lead) return {};

  const earlier = device.ledger.topicPushes.filter((it) => news.knownAs.includes(it.topicId));
  const pauseEnd = Math.max(...earlier.map(({ at }) => at + TOPIC_PAUSE));
  const { quietUntil } = clock.dayIn(device.timezone);
  if (quietUntil !== null) return { heldFor: 'quietHours', retryAt: quietUntil };
  if (now < pauseEnd) return { retryAt: pauseEnd };

  const entries = {
    topicPushes: [{ at: now, topicId: news.topicId }],
    articles: untold.map(({ id, publishedAt }) => ({ id, publishedAt, isShown: id === lead.id })),
  };
  const ledger = ledgerOf([device.ledger, entries], now);
  if (ledger.articles.length > REMEMBERED_ARTICLES_LIMIT) return {};
  const summary = { title: news.title, lead, count: untold.length };
  return { claim: { content: wordTopicPush(summary, device.language), entries, ledger } };
}

/** `lead` is the newest report of an event that is new to the device, or else the newest of all. */
function untoldArticles({ follows, hiddenSourceIds, ledger }: Device, news: TopicNews) {
  const followed = follows.filter(({ topicId }) => news.knownAs.includes(topicId));
  const followedAt = Math.min(...followed.map(({ since }) => since));
  const sinceFollow = news.articles.filter(({ arrivedAt }) => arrivedAt >= followedAt);
  const toldIds = new Set(ledger.articles.map(({ id }) => id));
  const newEventIds = new Set(sinceFollow.filter((it) => it.startsEvent).map((it) => it.eventId));
  for (const { id, eventId } of sinceFollow) if (toldIds.has(id)) newEventIds.delete(eventId);

  const untold = sinceFollow
    .filter(({ id, sourceId }) => !toldIds.has(id) && !hiddenSourceIds.includes(sourceId))
    .sort(newestFirst);
  return { untold, lead: untold.find(({ eventId }) => newEventIds.has(eventId)) ?? untold[0] };
}

const byReason = (count: (reason: keyof HeldBack) => number): HeldBack =>
  zipObject(HELD_BACK_REASONS, HELD_BACK_REASONS.map(count));

export const countHolds = (verdicts: readonly Verdict[]) =>
  byReason((reason) => verdicts.filter(({ heldFor }) => heldFor === reason).length);

export const sumHolds = (parts: readonly HeldBack[]) =>
  byReason((reason) => sumBy(parts, (part) => part[reason]));

const QUIET_FROM = 23;
const QUIET_UNTIL = 7;

interface DeviceDay {
  start: number;
  end: number;
  /** Null outside the quiet hours. */
  quietUntil: number | null;
}

interface Clock {
  now: number;
  dayIn: (timezone: string) => DeviceDay;
}

/** A send meets thousands of devices but few zones, so each zone's day is worked out once. */
export function clockAt(now: number): Clock {
  const dayIn = (timezone: string): DeviceDay => {
    const day = localDay(now, timezone);
    const isEarly = day.hour < QUIET_UNTIL;
    const isQuiet = isEarly || day.hour >= QUIET_FROM;
    const nextMorning = day.at(isEarly ? QUIET_UNTIL : 24 + QUIET_UNTIL);
    return { start: day.at(0), end: day.at(24), quietUntil: isQuiet ? nextMorning : null };
  };
  return { now, dayIn: memoize(dayIn) };
}
