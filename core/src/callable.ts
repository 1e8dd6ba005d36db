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
  /** The Cloud Function that answers it, when that is shared and not named after it. */
  servedBy?: typeof EDITORS_FUNCTION;
}

/** A new project may run 20 CPUs, and each function takes one, so the editors' callables share. */
export const EDITORS_FUNCTION = 'editorial';

/** The Cloud Function to call, and what to send it. */
export function routeCall({ name, servedBy }: Callable, request: unknown) {
  return { functionName: servedBy ?? name, data: servedBy ? { name, request } : request };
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
    const { functionName, data } = routeCall(contract, request);
    const call = transport(functionName, { timeout: contract.deadline ?? CALL_DEADLINE });
    return contract.response.parse((await call(data)).data);
  };
}

const refusalSchema = z.object({ details: z.object({ reason: z.string() }) });

/** Why the server said no, or null when it failed or was not reached. */
export function refusalOf(error: unknown): string | null {
  return refusalSchema.safeParse(error).data?.details.reason ?? null;
}
