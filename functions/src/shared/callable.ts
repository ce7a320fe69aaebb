import { GrpcStatus } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';

import { getUsers } from './collections';
import type { ServerContext } from './context';
import { readDocument } from './database';
import { logFailure } from './logging';
import {
  callableSchemas,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '../../../domain/callables';
import { parseInput, RefusalError, type RefusalReason } from '../../../domain/errors';
import type { User } from '../../../domain/user';
import { getClientAddress } from '../limits/clientAddress';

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

/** Every other reason is `invalid-argument`. */
const ERROR_CODE_BY_REASON: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  'signed-out': 'unauthenticated',
  'account-deleted': 'unauthenticated',
  'not-joined': 'permission-denied',
  'not-organizer': 'permission-denied',
  'invite-other-number': 'permission-denied',
  'invite-removed': 'permission-denied',
  'invite-unknown': 'not-found',
  'participant-unknown': 'not-found',
  'route-unavailable': 'not-found',
  'meeting-id-taken': 'already-exists',
  'already-joined': 'failed-precondition',
  'invite-answered': 'failed-precondition',
  'meeting-closed': 'failed-precondition',
  'meeting-not-active': 'failed-precondition',
  'meeting-already-active': 'failed-precondition',
  'meeting-full': 'failed-precondition',
  'not-sharing': 'failed-precondition',
  'code-attempts-exceeded': 'resource-exhausted',
  'rate-limited': 'resource-exhausted',
  'sms-failed': 'unavailable',
};

function toHttpsError(name: CallableName, error: unknown): HttpsError {
  if (error instanceof RefusalError) {
    const { reason, message, retryAfterMs } = error;
    const code = ERROR_CODE_BY_REASON[reason] ?? 'invalid-argument';
    return new HttpsError(code, message, { reason, retryAfterMs });
  }
  if (Object(error).code === GrpcStatus.ABORTED) {
    return new HttpsError('aborted', `${name} conflicted with a concurrent call; retry it`);
  }
  logFailure(name, error);
  return new HttpsError('internal', `${name} failed`, { reason: 'server-error' });
}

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

async function requireUser(request: CallableRequest<unknown>): Promise<User> {
  if (!request.auth?.uid) throw new RefusalError('signed-out', 'the request has no ID token');
  // An ID token outlives its account by up to an hour.
  const user = await readDocument(getUsers().doc(request.auth.uid));
  if (!user) throw new RefusalError('account-deleted', 'the account of the ID token was deleted');
  return user;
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

export function defineUserCallable<Name extends CallableName>(
  getContext: () => ServerContext,
  name: Name,
  handleCall: (call: UserCall<Name>) => Promise<CallableOutput<Name>>,
): Callable {
  return defineCallable(name, async (request) => {
    const user = await requireUser(request);
    return handleCall({ ...createCall(getContext(), name, request.data), user });
  });
}
