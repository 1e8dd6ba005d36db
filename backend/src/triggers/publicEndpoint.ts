import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { PLACEMENT, type Sizing } from './sizing';

/** A plain HTTP function that anyone may ask. */
export function publicEndpoint(
  sizing: Sizing,
  answer: (...exchange: Parameters<HttpsFunction>) => Promise<void>,
) {
  return onRequest({ ...PLACEMENT, ...sizing, invoker: 'public' }, answer);
}
