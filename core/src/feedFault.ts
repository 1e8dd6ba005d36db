import * as z from 'zod';

/** Why a feed could not be read. Stored as a code, so that each interface words it itself. */
export const feedFaultSchema = z.enum([
  'invalidAddress',
  'privateAddress',
  'unreachable',
  'timeout',
  'tooManyRedirects',
  'httpStatus',
  'tooLarge',
  'cutOff',
  'empty',
  'htmlPage',
  'notFeed',
  'tooDeep',
]);
export type FeedFault = z.infer<typeof feedFaultSchema>;
