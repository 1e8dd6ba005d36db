import { EDITORS_FUNCTION, type Callable } from '@vrelo/core';
import { onCall, type CallableRequest } from 'firebase-functions/https';
import * as z from 'zod';
import { refs } from '../db/refs';
import { Refusal } from './Refusal';
import { PLACEMENT, type Sizing } from './triggers';

interface Call<Uid> {
  uid: Uid;
  now: number;
  rawRequest: CallableRequest['rawRequest'];
}

type Answer<Request extends z.ZodType, Response extends z.ZodType, Uid> = (
  request: z.output<Request>,
  call: Call<Uid>,
) => Promise<z.input<Response>>;

function parseRequest<Request extends z.ZodType>(schema: Request, request: unknown) {
  const { data, error } = schema.safeParse(request);
  if (!error) return data;
  const message = z.prettifyError({ issues: error.issues.slice(0, 3) });
  throw new Refusal('invalidRequest', { message });
}

/** Makes callables that first admit the caller, then check the request against its contract. */
function callablesFor<Uid>(admit: (request: CallableRequest<unknown>) => Uid | Promise<Uid>) {
  return <Request extends z.ZodType, Response extends z.ZodType>(
    contract: Callable<Request, Response>,
    sizing: Sizing,
    answer: Answer<Request, Response, Uid>,
  ) =>
    onCall<unknown>({ ...PLACEMENT, ...sizing }, async (request) => {
      const uid = await admit(request);
      const call = { uid, now: Date.now(), rawRequest: request.rawRequest };
      return answer(parseRequest(contract.request, request.data), call);
    });
}

/** Vrelo signs people in with custom tokens only, so no other provider's account counts. */
function readerOf({ auth }: CallableRequest<unknown>): string | null {
  return auth?.token.firebase.sign_in_provider === 'custom' ? auth.uid : null;
}

function admitReader(request: CallableRequest<unknown>): string {
  const uid = readerOf(request);
  if (uid === null) throw new Refusal('signedOut');
  return uid;
}

/** The role is read at every call: a custom claim would outlive its revocation by an hour. */
async function admitEditor(request: CallableRequest<unknown>): Promise<string> {
  const uid = admitReader(request);
  const role = await refs.editors.doc(uid).get();
  if (!role.exists) throw new Refusal('notEditor');
  return uid;
}

export const publicCallable = callablesFor(readerOf);
export const readerCallable = callablesFor(admitReader);
export const editorCallable = callablesFor(admitEditor);

type Route = [name: string, answer: Answer<z.ZodUnknown, z.ZodUnknown, string>];

export function route<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Callable<Request, Response> & { servedBy: typeof EDITORS_FUNCTION },
  answer: Answer<Request, Response, string>,
): Route {
  return [contract.name, (request, call) => answer(parseRequest(contract.request, request), call)];
}

/** One function for several of the editors' callables. It checks the role before it routes. */
export function editorRouter(sizing: Sizing, routes: Route[]) {
  const answers = new Map(routes);
  const envelope = z.object({ name: z.string(), request: z.unknown() });
  const contract = { name: EDITORS_FUNCTION, request: envelope, response: z.unknown() };
  return editorCallable(contract, sizing, ({ name, request }, call) => {
    const answer = answers.get(name);
    if (!answer) throw new Refusal('invalidRequest');
    return answer(request, call);
  });
}
