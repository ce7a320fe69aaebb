import { changeSharing, createAccount, readInvite, setUpMeeting } from './support/scenarios';
import { callFunction, getRefusal } from './support/server';
import { readValidInputs } from './support/validInputs';
import { callableSchemas, type CallableName } from '../../domain/callables';
import type { User } from '../../domain/user';

const PUBLIC_CALLABLE_NAMES: CallableName[] = ['requestCode', 'verifyCode'];
const USER_CALLABLE_NAMES = (Object.keys(callableSchemas) as CallableName[]).filter(
  (name) => !PUBLIC_CALLABLE_NAMES.includes(name),
);
const ORGANIZER_CALLABLE_NAMES: CallableName[] = [
  'updateMeeting',
  'startMeeting',
  'endMeeting',
  'cancelMeeting',
  'createInvites',
  'resendInvite',
  'removeParticipant',
];
const SHARING_CALLABLE_NAMES: CallableName[] = [
  'setSharing',
  'setTravelMode',
  'computeEta',
  'estimateTravelTime',
];
const JOINED_CALLABLE_NAMES: CallableName[] = [
  ...ORGANIZER_CALLABLE_NAMES,
  ...SHARING_CALLABLE_NAMES,
  'leaveMeeting',
];
const INVITEE_CALLABLE_NAMES: CallableName[] = ['getInvite', 'joinMeeting', 'declineInvite'];

let scenario: Awaited<ReturnType<typeof setUpMeeting>>;

beforeEach(async () => {
  scenario = await setUpMeeting();
});

async function expectRefusals(caller: User | undefined, names: CallableName[], reason: string) {
  const inputs = await readValidInputs(scenario);
  for (const name of names) {
    expect([name, await getRefusal(callFunction(caller, name, inputs[name]))]).toEqual([
      name,
      reason,
    ]);
  }
}

test('a signed-out caller can only sign in', () =>
  expectRefusals(undefined, USER_CALLABLE_NAMES, 'signed-out'));

test('the token of a deleted account works nowhere', async () => {
  await callFunction(scenario.organizer, 'deleteAccount');

  await expectRefusals(scenario.organizer, USER_CALLABLE_NAMES, 'account-deleted');
});

test('a stranger cannot act in the meeting', async () =>
  expectRefusals(await createAccount('Stan'), JOINED_CALLABLE_NAMES, 'not-joined'));

test('a stranger cannot see or answer an invitation', async () =>
  expectRefusals(await createAccount('Stan'), INVITEE_CALLABLE_NAMES, 'invite-unknown'));

test('an invitee cannot act before joining', () =>
  expectRefusals(scenario.invitee, JOINED_CALLABLE_NAMES, 'not-joined'));

test('someone who declined cannot act in the meeting', async () => {
  await callFunction(scenario.invitee, 'declineInvite', scenario);

  await expectRefusals(scenario.invitee, JOINED_CALLABLE_NAMES, 'not-joined');
});

test('a joined guest cannot act as the organizer', () =>
  expectRefusals(scenario.guest, ORGANIZER_CALLABLE_NAMES, 'not-organizer'));

test('a paused guest cannot compute an ETA', async () => {
  await changeSharing(scenario.guest, scenario.meetingId, null);

  await expectRefusals(scenario.guest, ['computeEta'], 'not-sharing');
});

test('an organizer who left cannot act in the meeting', async () => {
  await callFunction(scenario.organizer, 'leaveMeeting', scenario);

  await expectRefusals(
    scenario.organizer,
    [...ORGANIZER_CALLABLE_NAMES, ...SHARING_CALLABLE_NAMES],
    'not-joined',
  );
});

test.each([
  ['not-joined', JOINED_CALLABLE_NAMES],
  ['invite-removed', INVITEE_CALLABLE_NAMES],
])('a removed guest is refused with %s', async (reason, names) => {
  const { organizer, guest, meetingId } = scenario;
  await callFunction(organizer, 'removeParticipant', await readInvite(meetingId, guest.phone));

  await expectRefusals(guest, names, reason);
});

test('an ended meeting is read-only, also for its organizer', async () => {
  await callFunction(scenario.organizer, 'endMeeting', scenario);

  await expectRefusals(
    scenario.organizer,
    JOINED_CALLABLE_NAMES.filter((name) => name !== 'endMeeting'),
    'meeting-closed',
  );
  await expectRefusals(scenario.invitee, ['joinMeeting', 'declineInvite'], 'meeting-closed');
});
