import * as z from 'zod';
import { SECOND } from './time';

/** A cold function can take many seconds to answer. */
export const CALL_DEADLINE = 30 * SECOND;

/** One callable function, declared once for the server that checks it and the clients that call it. */
export interface Callable<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
  /** For one whose work can outlast `CALL_DEADLINE`. */
  deadline?: number;
}

const refusalSchema = z.object({ details: z.object({ reason: z.string() }) });

/** Why the server said no, or null when it failed or was not reached. */
export function refusalOf(error: unknown): string | null {
  return refusalSchema.safeParse(error).data?.details.reason ?? null;
}
