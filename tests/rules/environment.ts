import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, TEST_PORTS } from '../../dev/emulatorSettings';
import { HOUR_MS } from '../../domain/time';

/** Each role is also the id of the user who has it. */
const ROLES = [
  'signed-out',
  'stranger',
  'invited',
  'declined',
  'joined',
  'paused',
  'left',
  'removed',
  'deleted',
  'organizer',
];

export const ACCOUNT_HOLDERS = ROLES.filter((role) => role !== 'signed-out' && role !== 'deleted');
export const SERVER_COLLECTIONS = [
  'deletionRequests',
  'verificationCodes',
  'rateLimits',
  'errorLogs',
  'devSmsOutbox',
];

let environment: RulesTestEnvironment;
const firestoreByRole = new Map<
  string,
  ReturnType<ReturnType<RulesTestEnvironment['authenticatedContext']>['firestore']>
>();

export function createFixData(userId: string, fields: object = {}) {
  return {
    meetingId: 'm',
    userId,
    lat: -34.9,
    lon: -56.2,
    accuracyM: 10,
    recordedAt: new Date(),
    shareId: `share-${userId}`,
    ...fields,
  };
}

export function createGroupData(ownerId: string, fields: object = {}) {
  return {
    ownerId,
    name: 'Friends',
    members: [{ phone: '+12025550143', label: 'Ana' }],
    updatedAt: new Date(),
    ...fields,
  };
}

export function createSeedDocuments(): Record<string, object> {
  return {
    ...Object.fromEntries(
      ACCOUNT_HOLDERS.map((id) => [
        `users/${id}`,
        { phone: '+12025550100', displayName: id, avatarColor: '#1A6FE0' },
      ]),
    ),
    ...Object.fromEntries(
      ['invited', 'declined', 'joined', 'left'].map((state) => [
        `meetings/m/participants/${state}`,
        { userId: state, state },
      ]),
    ),
    'meetings/m': {
      organizerId: 'organizer',
      status: 'active',
      expiresAt: new Date(Date.now() + HOUR_MS),
      joinedUserIds: ['organizer', 'joined', 'paused'],
      shareIdByUserId: { organizer: 'share-organizer', joined: 'share-joined' },
    },
    'meetings/m/fixes/joined': createFixData('joined', {
      recordedAt: new Date(Date.now() - 60_000),
    }),
    'meetings/m/etas/joined': { userId: 'joined' },
    'groups/g': createGroupData('joined'),
    'invites/t': { inviterId: 'organizer', meetingId: 'm' },
    ...Object.fromEntries(
      SERVER_COLLECTIONS.map((name) => [`${name}/joined`, { userId: 'joined' }]),
    ),
  };
}

/** Merges `documents` into the database, bypassing the rules. */
export function seedDocuments(documents: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const [documentPath, data] of Object.entries(documents))
      batch.set(firestore.doc(documentPath), data, { merge: true });
    await batch.commit();
  });
}

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({
    projectId: 'demo-nearly-rules',
    firestore: { host: LOOPBACK_HOST, port: TEST_PORTS.firestore, rules },
  });
  for (const role of ROLES) {
    const context =
      role === 'signed-out'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role);
    firestoreByRole.set(role, context.firestore());
  }
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(createSeedDocuments());
});

afterAll(() => environment.cleanup());

export function getFirestoreAs(role: string) {
  return firestoreByRole.get(role)!;
}

export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (Object(error).code === 'permission-denied') return false;
    throw error;
  }
}

/** Sends the request as every role and returns those for which it was allowed. */
export async function listAllowedRoles(
  sendRequest: (firestore: ReturnType<typeof getFirestoreAs>, role: string) => Promise<unknown>,
) {
  const allowedRoles = [];
  for (const role of ROLES) {
    if (await isAllowed(sendRequest(getFirestoreAs(role), role))) allowedRoles.push(role);
  }
  return allowedRoles;
}
