import { FUNCTIONS_REGION } from '@vrelo/core';
import { onRequest } from 'firebase-functions/https';
import type { Sizing } from '../triggers/callables';
import { answerPicture } from './answerPicture';

const SIZING: Sizing = { memory: '1GiB', timeoutSeconds: 30, concurrency: 20, maxInstances: 10 };

export const picture = onRequest(
  { region: FUNCTIONS_REGION, ...SIZING },
  async ({ method, path }, response) => {
    if (method !== 'GET' && method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const { status, headers, body } = await answerPicture(path);
    response.status(status).set(headers).set('X-Content-Type-Options', 'nosniff').send(body);
  },
);
