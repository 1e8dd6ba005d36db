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

/** A client's `httpsCallable`, bound to its Firebase app. */
type CallTransport = (
  functionName: string,
  options: { timeout: number },
) => (data: unknown) => Promise<{ data: unknown }>;

/** Makes a client's `callFunction`, which keeps a contract's deadline and checks its response. */
export function createCallFunction(transport: CallTransport) {
  return async <Request extends z.ZodType, Response extends z.ZodType>(
    contract: Callable<Request, Response>,
    request: z.input<Request>,
  ): Promise<z.output<Response>> => {
    const call = transport(contract.name, { timeout: contract.deadline ?? CALL_DEADLINE });
    return contract.response.parse((await call(request)).data);
  };
}

const refusalSchema = z.object({ details: z.object({ reason: z.string() }) });

/** Why the server said no, or null when it failed or was not reached. */
export function refusalOf(error: unknown): string | null {
  return refusalSchema.safeParse(error).data?.details.reason ?? null;
}
