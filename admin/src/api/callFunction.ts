import { CALL_DEADLINE, type Callable } from '@vrelo/core';
import { httpsCallable } from 'firebase/functions';
import type * as z from 'zod';
import { functions } from '../config/firebase';

export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Callable<Request, Response>,
  request: z.input<Request>,
): Promise<z.output<Response>> {
  const timeout = contract.deadline ?? CALL_DEADLINE;
  const call = httpsCallable(functions, contract.name, { timeout });
  return contract.response.parse((await call(request)).data);
}
