import { createCallFunction } from '@vrelo/core';
import { setLogLevel } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { functions } from '@/config/firebase';

export const callFunction = createCallFunction((name, options) =>
  httpsCallable(functions, name, options),
);

// The SDK logs every failed read as an error. Being offline is ordinary, and the screen says so.
setLogLevel('silent');

export { firestore, publicFirestore } from '@/config/firebase';
