import { PATHS, type Callable } from '@vrelo/core';
import { onCall, type CallableRequest } from 'firebase-functions/https';
import * as z from 'zod';
import { db } from '../db/firestore';
import { Refusal } from './Refusal';
import { PLACEMENT, type Sizing } from './triggers';

interface Call<Uid> {
  uid: Uid;
  now: number;
  rawRequest: CallableRequest['rawRequest'];
}

/** Makes callables that first admit the caller, then check the request against its contract. */
function callablesFor<Uid>(admit: (request: CallableRequest<unknown>) => Uid | Promise<Uid>) {
  return <Request extends z.ZodType, Response extends z.ZodType>(
    contract: Callable<Request, Response>,
    sizing: Sizing,
    answer: (request: z.output<Request>, call: Call<Uid>) => Promise<z.input<Response>>,
  ) =>
    onCall<unknown>({ ...PLACEMENT, ...sizing }, async (request) => {
      const uid = await admit(request);
      const { data, error } = contract.request.safeParse(request.data);
      if (error)
        throw new Refusal('invalidRequest', {
          message: z.prettifyError({ issues: error.issues.slice(0, 3) }),
        });
      return answer(data, { uid, now: Date.now(), rawRequest: request.rawRequest });
    });
}

/** Vrelo signs people in with custom tokens only, so no other provider's account counts. */
function admitReader({ auth }: CallableRequest<unknown>): string {
  if (auth?.token.firebase.sign_in_provider !== 'custom') throw new Refusal('signedOut');
  return auth.uid;
}

/** The role is read at every call: a custom claim would outlive its revocation by an hour. */
async function admitEditor(request: CallableRequest<unknown>): Promise<string> {
  const uid = admitReader(request);
  const role = await db.collection(PATHS.editors).doc(uid).get();
  if (!role.exists) throw new Refusal('notEditor');
  return uid;
}

export const publicCallable = callablesFor(() => null);
export const readerCallable = callablesFor(admitReader);
export const editorCallable = callablesFor(admitEditor);
