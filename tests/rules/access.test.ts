import {
  ACCOUNT_HOLDERS,
  createFixData,
  createGroupData,
  createSeedDocuments,
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  seedDocuments,
  SERVER_COLLECTIONS,
} from './environment';

const MEMBERS = ['joined', 'paused', 'organizer'];

describe.each([
  {
    path: 'users/joined',
    readers: ['joined'],
    listers: [],
    change: { displayName: 'New' },
    updaters: ['joined'],
    deleters: [],
  },
  {
    path: 'groups/g',
    readers: ['joined'],
    listers: [],
    change: { name: 'New' },
    updaters: ['joined'],
    deleters: ['joined'],
  },
  {
    path: 'meetings/m',
    readers: MEMBERS,
    listers: [],
    change: { title: 'New' },
    updaters: [],
    deleters: [],
  },
  {
    path: 'meetings/m/participants/joined',
    readers: MEMBERS,
    listers: MEMBERS,
    change: { arrived: true },
    updaters: [],
    deleters: [],
  },
  {
    path: 'meetings/m/fixes/joined',
    readers: MEMBERS,
    listers: MEMBERS,
    change: { lat: 1 },
    updaters: ['joined'],
    deleters: [],
  },
  {
    path: 'meetings/m/etas/joined',
    readers: MEMBERS,
    listers: MEMBERS,
    change: { etaSeconds: 1 },
    updaters: [],
    deleters: [],
  },
  {
    path: 'invites/t',
    readers: ['organizer'],
    listers: [],
    change: { label: 'New' },
    updaters: [],
    deleters: [],
  },
  ...SERVER_COLLECTIONS.map((name) => ({
    path: `${name}/joined`,
    readers: [],
    listers: [],
    change: { count: 0 },
    updaters: [],
    deleters: [],
  })),
])('$path', ({ path, readers, listers, change, updaters, deleters }) => {
  test(`can be read by [${readers}]`, async () => {
    expect(await listAllowedRoles((firestore) => firestore.doc(path).get())).toEqual(readers);
  });

  test(`can be listed without a filter by [${listers}]`, async () => {
    expect(await listAllowedRoles((firestore) => firestore.doc(path).parent.get())).toEqual(
      listers,
    );
  });

  test(`can be updated by [${updaters}]`, async () => {
    expect(await listAllowedRoles((firestore) => firestore.doc(path).update(change))).toEqual(
      updaters,
    );
  });

  test(`can be deleted by [${deleters}]`, async () => {
    const allowedRoles = await listAllowedRoles(async (firestore) => {
      await firestore.doc(path).delete();
      await seedDocuments(createSeedDocuments());
    });

    expect(allowedRoles).toEqual(deleters);
  });
});

test.each([
  'users',
  'meetings',
  'meetings/m/participants',
  'meetings/m/etas',
  'invites',
  ...SERVER_COLLECTIONS,
])('%s refuses a document that claims ownership', async (collectionPath) => {
  const allowedRoles = await listAllowedRoles((firestore, role) =>
    firestore
      .doc(`${collectionPath}/${role}`)
      .set({ userId: role, inviterId: role, organizerId: role, joinedUserIds: [role] }),
  );

  expect(allowedRoles).toEqual([]);
});

test.each([
  ['get', 'groups/own'],
  ['delete', 'groups/own'],
  ['get', 'invites/own'],
] as const)('a deleted account cannot %s its remaining %s', async (operation, path) => {
  await seedDocuments({
    'groups/own': createGroupData('deleted'),
    'invites/own': { inviterId: 'deleted' },
  });

  expect(await isAllowed(getFirestoreAs('deleted').doc(path)[operation]())).toBe(false);
});

test('a deleted account cannot recreate its profile', async () => {
  const profile = { displayName: 'Back', avatarColor: '#1A6FE0' };

  expect(await isAllowed(getFirestoreAs('deleted').doc('users/deleted').set(profile))).toBe(false);
});

test('every account holder can create their own group', async () => {
  expect(
    await listAllowedRoles((firestore, role) =>
      firestore.doc(`groups/${role}`).set(createGroupData(role)),
    ),
  ).toEqual(ACCOUNT_HOLDERS);
});

function listFixWriters() {
  return listAllowedRoles((firestore, role) =>
    firestore.doc(`meetings/m/fixes/${role}`).set(createFixData(role)),
  );
}

test('only those who share can write their own fix', async () => {
  expect(await listFixWriters()).toEqual(['joined', 'organizer']);
});

test('a deleted account cannot write a fix even while the meeting lists its share', async () => {
  await seedDocuments({
    'meetings/m': { joinedUserIds: ['deleted'], shareIdByUserId: { deleted: 'share-deleted' } },
  });

  expect(await listFixWriters()).toEqual([]);
});

test.each([
  ['meetings', 'joinedUserIds', 'array-contains', 'joined'],
  ['groups', 'ownerId', '==', 'joined'],
  ['invites', 'inviterId', '==', 'organizer'],
] as const)(
  'a query of %s by %s is allowed only for that user',
  async (name, field, operator, userId) => {
    expect(
      await listAllowedRoles((firestore) =>
        firestore.collection(name).where(field, operator, userId).get(),
      ),
    ).toEqual([userId]);
  },
);

test.each(['fixes', 'etas', 'participants'])(
  'nobody can query %s across meetings',
  async (name) => {
    expect(await listAllowedRoles((firestore) => firestore.collectionGroup(name).get())).toEqual(
      [],
    );
  },
);

describe.each([
  ['scheduled', { status: 'scheduled' }],
  ['ended', { status: 'ended' }],
  ['cancelled', { status: 'cancelled' }],
  ['past expiresAt but still stored as active', { expiresAt: new Date(0) }],
])('in a meeting that is %s', (_description, fields) => {
  beforeEach(() => seedDocuments({ 'meetings/m': fields }));

  test('nobody can write a fix', async () => {
    expect(await listFixWriters()).toEqual([]);
  });

  test.each(['fixes', 'etas'])('nobody can read %s', async (name) => {
    expect(
      await listAllowedRoles((firestore) => firestore.collection(`meetings/m/${name}`).get()),
    ).toEqual([]);
  });

  test('members can read the participants', async () => {
    expect(
      await listAllowedRoles((firestore) => firestore.collection('meetings/m/participants').get()),
    ).toEqual(MEMBERS);
  });
});
