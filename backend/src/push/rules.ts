import { HOUR, newestFirst, type HeldBack, type PushContent } from '@vrelo/core';
import { memoize } from 'es-toolkit';
import { localDay } from '../localDay';
import type { Device } from './device';
import { ledgerOf, type Ledger } from './ledger';
import { wordEditorPush, wordTopicPush, type Story } from './wording';

const DAILY_CAP = 5;
const TOPIC_PAUSE = 2 * HOUR;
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
  story: Story;
  text: string;
}

export function judgeEditorPush(device: Device, push: EditorPush, moment: Moment): Verdict {
  const { id, sourceId, publishedAt, isBreaking } = push.story;
  const { ledger } = device;
  const { now } = moment;
  const today = moment.dayIn(device.timezone);
  // A push counts until its day is over in both zones, so that travel starts no new allowance.
  const sentToday = ledger.editorPushes.filter((it) => it.at >= today.start || now < it.dayEnd);

  if (ledger.articles.some((it) => it.id === id && it.isShown)) return { heldFor: 'alreadySent' };
  if (device.hiddenSourceIds.includes(sourceId)) return { heldFor: 'hiddenSource' };
  if (sentToday.length >= DAILY_CAP) return { heldFor: 'dailyCap' };
  if (today.quietUntil !== null && !isBreaking) return { heldFor: 'quietHours' };

  const entries = {
    editorPushes: [{ at: now, dayEnd: today.end, articleId: id }],
    articles: [{ id, publishedAt, isShown: true }],
  };
  const content = wordEditorPush(push.story, push.text, device.language);
  return { claim: { content, entries, ledger: ledgerOf([ledger, entries], now) } };
}

export interface TopicNews {
  topicId: string;
  title: string;
  /** The topic's own id, and those of the topics that were merged into it. */
  knownAs: readonly string[];
  stories: readonly (Story & { arrivedAt: number })[];
}

export function judgeTopicPush(device: Device, news: TopicNews, moment: Moment): Verdict {
  const { now } = moment;
  const untold = untoldStories(device, news);
  const [newest] = untold;
  if (!newest) return {};

  const earlier = device.ledger.topicPushes.filter((it) => news.knownAs.includes(it.topicId));
  const pauseEnd = Math.max(...earlier.map(({ at }) => at + TOPIC_PAUSE));
  const { quietUntil } = moment.dayIn(device.timezone);
  if (quietUntil !== null) return { heldFor: 'quietHours', retryAt: quietUntil };
  if (now < pauseEnd) return { retryAt: pauseEnd };

  const entries = {
    topicPushes: [{ at: now, topicId: news.topicId }],
    articles: untold.map(({ id, publishedAt }) => ({ id, publishedAt, isShown: id === newest.id })),
  };
  const ledger = ledgerOf([device.ledger, entries], now);
  if (ledger.articles.length > REMEMBERED_ARTICLES_LIMIT) return {};
  const summary = { title: news.title, newest, count: untold.length };
  return { claim: { content: wordTopicPush(summary, device.language), entries, ledger } };
}

function untoldStories({ follows, hiddenSourceIds, ledger }: Device, news: TopicNews): Story[] {
  const followed = follows.filter(({ topicId }) => news.knownAs.includes(topicId));
  const followedAt = Math.min(...followed.map(({ since }) => since));
  const toldIds = new Set(ledger.articles.map(({ id }) => id));
  return news.stories
    .filter(({ id, arrivedAt }) => arrivedAt >= followedAt && !toldIds.has(id))
    .filter(({ sourceId }) => !hiddenSourceIds.includes(sourceId))
    .sort(newestFirst);
}

export const NONE_HELD: HeldBack = { alreadySent: 0, hiddenSource: 0, dailyCap: 0, quietHours: 0 };

export function withHolds(before: HeldBack, verdicts: readonly Verdict[]): HeldBack {
  const heldBack = { ...before };
  for (const { heldFor } of verdicts) if (heldFor) heldBack[heldFor] += 1;
  return heldBack;
}

const QUIET_FROM = 23;
const QUIET_UNTIL = 7;

interface DeviceDay {
  start: number;
  end: number;
  /** Null outside the quiet hours. */
  quietUntil: number | null;
}

interface Moment {
  now: number;
  dayIn: (timezone: string) => DeviceDay;
}

/** A send meets thousands of devices but few zones, so each zone's day is worked out once. */
export function momentAt(now: number): Moment {
  const dayIn = (timezone: string): DeviceDay => {
    const day = localDay(now, timezone);
    const isEarly = day.hour < QUIET_UNTIL;
    const isQuiet = isEarly || day.hour >= QUIET_FROM;
    const nextMorning = day.at(isEarly ? QUIET_UNTIL : 24 + QUIET_UNTIL);
    return { start: day.at(0), end: day.at(24), quietUntil: isQuiet ? nextMorning : null };
  };
  return { now, dayIn: memoize(dayIn) };
}
