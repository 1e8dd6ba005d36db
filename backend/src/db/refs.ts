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

  users: db.collection(PATHS.users),
  editors: db.collection(PATHS.editors),
  digests: db.collection(PATHS.digests),
  pushes: db.collection(PATHS.pushes),
  // No rule opens the rest to any client.
  shards: db.collection('shards'),
  wordIndexes: db.collection('wordIndexes'),
  topicQueues: db.collection('topicQueues'),
  tombstones: db.collection('tombstones'),
  sourceMemories: db.collection('sourceMemories'),
  manifest: db.doc('server/manifest'),
  suggestedLinks: db.doc('server/suggestedLinks'),
  badDocuments: db.collection('badDocuments'),
  pageQueue: db.doc('server/pageQueue'),
  devices: db.collection('devices'),
  pushRanges: db.collection('pushRanges'),
  mirroredFollows: db.doc('server/mirroredFollows'),
  leases: db.collection('leases'),
};
