import { createCallFunction } from '@vrelo/core';
import { httpsCallable } from 'firebase/functions';
import { functions } from '../config/firebase';

export const callFunction = createCallFunction((name, options) =>
  httpsCallable(functions, name, options),
);
