import { PATHS } from '@vrelo/core';
import { db } from './firestore';

export const refs = {
  articles: db.collection(PATHS.articles),
  topics: db.collection(PATHS.topics),
  sources: db.collection(PATHS.sources),
  sourceSetups: db.collection(PATHS.sourceSetups),
  frontPage: db.doc(PATHS.frontPage),
  changeList: db.doc(PATHS.changeList),
  lastIngestion: db.doc(PATHS.lastIngestion),

  // No rule opens the rest to any client.
  shards: db.collection('shards'),
  wordIndexes: db.collection('wordIndexes'),
  topicQueues: db.collection('topicQueues'),
  tombstones: db.collection('tombstones'),
  sourceMemories: db.collection('sourceMemories'),
  manifest: db.doc('server/manifest'),
  doubts: db.doc('server/doubts'),
  badDocuments: db.collection('badDocuments'),
  pageQueue: db.doc('server/pageQueue'),
  leases: db.collection('leases'),
};
