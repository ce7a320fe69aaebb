import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import { write } from 'firebase-functions/logger';

import { TEST_PORTS } from '../../../dev/emulatorSettings';
import { createDevContext } from '../../../dev/functions/devContext';
import { clearDatabase, connectAdminApp } from '../../../dev/launcher/adminApp';
import type { CallableName, CallableOutput } from '../../../domain/callables';
import type { NotificationPayload } from '../../../domain/notification';
import { createFunctions } from '../../../functions/src/createFunctions';
import type { ServerContext } from '../../../functions/src/shared/context';
import { ensureSampleRegion } from '../../../region/ensureSampleRegion';
import { findUndeclaredIndexes } from '../../support/indexes';

/** Not the project of the Functions emulator, whose triggers would run beside the tests. */
export const BACKEND_PROJECT_ID = 'demo-nearly-backend';

connectAdminApp(TEST_PORTS, BACKEND_PROJECT_ID);
const baseContext = createDevContext(ensureSampleRegion());

/** The real functions, in this process, with recording senders and a clock that tests move. */
export const server = {
  context: baseContext,
  now: 0,
  smsMessages: [] as { phone: string; text: string }[],
  pushes: [] as ({ token: string } & NotificationPayload)[],
  failingPhones: [] as string[],
  logEntries: [] as string[],
};
const functions = createFunctions(() => server.context);
jest.mocked(write).mockImplementation((entry) => server.logEntries.push(JSON.stringify(entry)));

function createContext(): ServerContext {
  return {
    ...baseContext,
    settings: { ...baseContext.settings },
    getNow: () => server.now,
    smsSender: {
      async send(phone, text) {
        if (server.failingPhones.includes(phone))
          throw new Error(`cannot send ${text} to ${phone}`);
        server.smsMessages.push({ phone, text });
      },
    },
    pushSender: { send: async (token, payload) => void server.pushes.push({ token, ...payload }) },
  };
}

export function clearMessages() {
  Object.assign(server, { smsMessages: [], pushes: [] });
}

beforeEach(async () => {
  await clearDatabase(TEST_PORTS, BACKEND_PROJECT_ID);
  Object.assign(server, {
    context: createContext(),
    now: Date.now(),
    failingPhones: [],
    logEntries: [],
  });
  clearMessages();
});

afterAll(async () => {
  await deleteApp(getApp());
  expect(await findUndeclaredIndexes(BACKEND_PROJECT_ID)).toEqual([]);
});

export function callFunction<Name extends CallableName>(
  caller: { id?: string; address?: string } | undefined,
  name: Name,
  data: unknown = {},
) {
  const request = {
    data,
    auth: caller?.id && { uid: caller.id },
    rawRequest: { header: () => caller?.address },
  };
  return functions[name].run(request as unknown as CallableRequest) as Promise<
    CallableOutput<Name>
  >;
}

/** The reason for which `request` was refused, or `undefined` if it succeeded. */
export function getRefusal(request: Promise<unknown>): Promise<string | undefined> {
  return request.then(
    () => undefined,
    (error) => error.details?.reason ?? error.code,
  );
}

async function dumpCollection(collection: CollectionReference): Promise<[string, string][]> {
  const entries: [string, string][] = [];
  for (const reference of await collection.listDocuments()) {
    entries.push([reference.path, JSON.stringify((await reference.get()).data() ?? {})]);
    for (const child of await reference.listCollections())
      entries.push(...(await dumpCollection(child)));
  }
  return entries;
}

/** The paths of all documents, in any collection, whose path or content includes `text`. */
export async function findDocumentPaths(text: string) {
  const entries = await Promise.all((await getFirestore().listCollections()).map(dumpCollection));
  return entries
    .flat()
    .filter((entry) => entry.join().includes(text))
    .map(([path]) => path);
}
