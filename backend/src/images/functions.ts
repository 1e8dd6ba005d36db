import { publicEndpoint } from '../triggers/triggers';
import { answerPicture } from './answerPicture';

export const picture = publicEndpoint(
  { memory: '1GiB', timeoutSeconds: 30, concurrency: 250, maxInstances: 10 },
  async ({ method, path }, response) => {
    if (method !== 'GET' && method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const { status, headers, body } = await answerPicture(path);
    response.status(status).set(headers).set('X-Content-Type-Options', 'nosniff').send(body);
  },
);
