import { PATHS } from '@vrelo/core';
import { db } from '../db/firestore';
import { refs } from '../db/refs';

export const pushRefs = {
  records: db.collection(PATHS.pushes),

  // No rule opens these to any client.
  devices: db.collection('devices'),
  mirroredFollows: db.doc('server/mirroredFollows'),
  ranges: db.collection('pushRanges'),
  topicQueues: refs.topicQueues,
};
