import {
  answerSuggestionContract,
  changeArticleContract,
  changeEventContract,
  changeSourceContract,
  changeTopicContract,
  findFeedsContract,
  listArticlesContract,
  listSuggestionsContract,
  listTopicsContract,
  previewDigestContract,
  previewPushContract,
  pushReachContract,
  readDeskContract,
  readOverviewContract,
  similarEventsContract,
  similarTopicsContract,
  testFeedContract,
} from '@vrelo/core';
import { findFeeds } from '../feeds/pages/findFeeds';
import { MissingError } from '../news/stored';
import { previewEditorPush, readReach } from '../push/editorPushes';
import { editorRouter, route } from '../triggers/callables';
import { Refusal } from '../triggers/Refusal';
import type { Sizing } from '../triggers/triggers';
import { applyArticleChange, articlePage } from './articles';
import { applySourceChange } from './changeSource';
import { applyTopicChange } from './changeTopic';
import { deskAt, previewDigest } from './desk';
import { applyEventChange } from './events';
import { answerSuggestion, listSuggestions, similarEvents, similarTopics } from './suggestions';
import { topicPage } from './topicPage';
import { overviewAt } from './overview';
import { tryFeed } from './tryFeed';

/** A newsroom is a few people. The memory is for a full cache of shards, or a 10 MB feed. */
const SIZING: Sizing = { memory: '1GiB', timeoutSeconds: 120, concurrency: 8, maxInstances: 2 };

/** Another editor, or expiry, can remove a thing while it is still on this editor's screen. */
function refuseIfGone(error: unknown): never {
  throw error instanceof MissingError ? new Refusal(`${error.kind}Gone`) : error;
}

export const editorial = editorRouter(SIZING, [
  route(readDeskContract, (_, { now }) => deskAt(now)),
  route(previewDigestContract, ({ language }, { now }) => previewDigest(language, now)),
  route(listSuggestionsContract, listSuggestions),
  route(answerSuggestionContract, (answer, { now }) =>
    answerSuggestion(answer, now).catch(refuseIfGone),
  ),
  route(readOverviewContract, (_, { now }) => overviewAt(now)),
  route(listArticlesContract, articlePage),
  route(changeArticleContract, (change, { now }) =>
    applyArticleChange(change, now).catch(refuseIfGone),
  ),
  route(similarEventsContract, ({ id }) => similarEvents(id)),
  route(changeEventContract, (change, { now }) =>
    applyEventChange(change, now).catch(refuseIfGone),
  ),
  route(listTopicsContract, topicPage),
  route(similarTopicsContract, ({ id }) => similarTopics(id)),
  route(changeTopicContract, (change, { now }) =>
    applyTopicChange(change, now).catch(refuseIfGone),
  ),
  route(changeSourceContract, (change, { now }) =>
    applySourceChange(change, now).catch(refuseIfGone),
  ),
  route(findFeedsContract, ({ homeUrl }, { now }) => findFeeds(homeUrl, now)),
  route(testFeedContract, (feed, { now }) => tryFeed(feed, now)),
  route(pushReachContract, () => readReach()),
  route(previewPushContract, (request, { now }) => previewEditorPush(request, now)),
]);
