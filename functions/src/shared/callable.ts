import { onCall, type CallableFunction, type CallableRequest } from 'firebase-functions/https';

import { getUsers } from './collections';
import type { ServerContext } from './context';
import { readDocument, readDocumentPair } from './database';
import { logFailure } from './logging';
import { toHttpsError } from './toHttpsError';
import {
  callableSchemas,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '../../../domain/callables';
import { parseInput, RefusalError } from '../../../domain/errors';
import type { User } from '../../../domain/user';
import { requireUser } from '../accounts/users';
import { getClientAddress } from '../limits/clientAddress';
import {
  createRateRefusal,
  getRateCounter,
  incrementCounter,
  type RateCounter,
} from '../limits/rateCounter';
import { CALL_LIMITS } from '../limits/rateLimits';

interface Call<Name extends CallableName> {
  context: ServerContext;
  input: CallableInput<Name>;
  now: number;
}

export interface PublicCall<Name extends CallableName> extends Call<Name> {
  clientAddress?: string;
}

export interface UserCall<Name extends CallableName> extends Call<Name> {
  user: User;
}

export type Callable = CallableFunction<unknown, Promise<unknown>>;

function defineCallable(
  name: CallableName,
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
): Callable {
  return onCall(async (request) => {
    try {
      return (await handleRequest(request)) ?? null;
    } catch (error) {
      throw toHttpsError(name, error);
    }
  });
}

function createCall<Name extends CallableName>(
  context: ServerContext,
  name: Name,
  data: unknown,
): Call<Name> {
  const input = parseInput(callableSchemas[name].input, data) as CallableInput<Name>;
  return { context, input, now: context.getNow() };
}

async function authorizeUser(userId: string, counter: RateCounter | undefined): Promise<User> {
  const reference = getUsers().doc(userId);
  if (!counter) return requireUser(await readDocument(reference));
  const [user, usage] = await readDocumentPair([reference, counter.reference]);
  if (usage && usage.count >= counter.maxCount) throw createRateRefusal(counter);
  return requireUser(user);
}

export function definePublicCallable<Name extends CallableName>(
  getContext: () => ServerContext,
  name: Name,
  handleCall: (call: PublicCall<Name>) => Promise<CallableOutput<Name>>,
): Callable {
  return defineCallable(name, async ({ data, rawRequest }) =>
    handleCall({
      ...createCall(getContext(), name, data),
      clientAddress: getClientAddress(rawRequest.header('x-forwarded-for')),
    }),
  );
}

/**
 * Requires an account, and applies the callable's entry in `CALL_LIMITS`. `prefetchData` saves a
 * round trip by running beside those checks, so it must only read.
 */
export function defineUserCallable<Name extends CallableName, Data = undefined>(
  getContext: () => ServerContext,
  name: Name,
  handleCall: (call: UserCall<Name>, prefetchedData: Data) => Promise<CallableOutput<Name>>,
  prefetchData?: (input: CallableInput<Name>, userId: string) => Promise<Data>,
): Callable {
  return defineCallable(name, async ({ auth, data }) => {
    if (!auth?.uid) throw new RefusalError('signed-out', 'the request has no ID token');
    const call = createCall(getContext(), name, data);
    const limit = CALL_LIMITS[name];
    const counter = limit && getRateCounter(call.context, limit, auth.uid);
    const [user, prefetchedData] = await Promise.all([
      authorizeUser(auth.uid, counter),
      prefetchData?.(call.input, auth.uid),
    ]);
    // Counting beside the call adds no latency. A burst of calls can overshoot the limit once.
    const increment =
      counter && incrementCounter(counter).catch((error) => logFailure(name, error));
    return handleCall({ ...call, user }, prefetchedData as Data).finally(() => increment);
  });
}
