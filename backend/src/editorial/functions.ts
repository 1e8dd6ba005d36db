import {
  changeArticleContract,
  changeSourceContract,
  changeTopicContract,
  listArticlesContract,
  listTopicsContract,
  readOverviewContract,
  testFeedContract,
} from '@vrelo/core';
import { editorCallable } from '../triggers/callables';
import type { Sizing } from '../triggers/triggers';
import { applyArticleChange, articlePage } from './articles';
import { applySourceChange } from './changeSource';
import { applyTopicChange } from './changeTopic';
import { topicPage } from './topicPage';
import { overviewAt } from './overview';
import { refuseIfGone } from './refusals';
import { tryFeed } from './tryFeed';

/** A newsroom is a few people. The memory is for a full cache of shards, or a 10 MB feed. */
const SIZING: Sizing = { memory: '1GiB', timeoutSeconds: 120, concurrency: 8, maxInstances: 2 };

export const readOverview = editorCallable(readOverviewContract, SIZING, (_, { now }) =>
  overviewAt(now),
);

export const listArticles = editorCallable(listArticlesContract, SIZING, articlePage);

export const changeArticle = editorCallable(changeArticleContract, SIZING, (change, { now }) =>
  applyArticleChange(change, now).catch(refuseIfGone),
);

export const listTopics = editorCallable(listTopicsContract, SIZING, topicPage);

export const changeTopic = editorCallable(changeTopicContract, SIZING, (change, { now }) =>
  applyTopicChange(change, now).catch(refuseIfGone),
);

export const changeSource = editorCallable(changeSourceContract, SIZING, (change, { now }) =>
  applySourceChange(change, now).catch(refuseIfGone),
);

export const testFeed = editorCallable(testFeedContract, SIZING, (feed, { now }) =>
  tryFeed(feed, now),
);
