import { screen } from '@testing-library/react-native';

import { createSampleContacts } from '../../dev/browser/sampleContacts';
import { createGroup, createInvite, createInvitee, MEETING_ID } from '../../tests/support/fixtures';
import { createMeetingPhone, openLiveMap } from '../../tests/support/liveMeeting';
import { expectNoText, expectText, pressControls, typeText } from '../../tests/support/screens';

const FAILING_PHONE = '+12025550199';
const NUMBER_FIELD = /phone number$/i;

function createOrganizerPhone() {
  const phone = createMeetingPhone();
  phone.backend.setDocuments({ groups: [createGroup()] });
  phone.contacts = createSampleContacts(0);
  phone.backend.handlers.createInvites = ({ invitees }) => ({
    results: invitees.map((invitee) => ({
      phone: invitee.phone,
      participantId: 'new',
      status: invitee.phone === FAILING_PHONE ? 'failed' : 'sent',
    })),
  });
  return phone;
}

async function openInvite(phone = createOrganizerPhone()) {
  await openLiveMap(phone);
  await pressControls('Invite people');
  return phone;
}

async function sendToNumber(text: string) {
  await typeText(NUMBER_FIELD, text);
  await pressControls('Send');
}

test("a typed national number takes the user's country", async () => {
  const { backend } = await openInvite();

  await sendToNumber('(202) 555-0143');

  expect(backend.getInputs('createInvites')).toMatchObject([
    { invitees: [{ phone: '+12025550143' }] },
  ]);
});

test.each([
  ['123', /too short/],
  ['+1 900 555 0143', /premium-rate/],
])('%s is refused and stays in the field', async (text, message) => {
  await openInvite();

  await sendToNumber(text);

  expectText(message);
  expect(screen.getByLabelText(NUMBER_FIELD)).toHaveDisplayValue(text);
});

test("the SMS preview has the time in the meeting's time zone", async () => {
  await openInvite();

  expectText(
    /^Sam Rivera invited you to "Friday dinner" at Café Brasilero on Fri, Mar 5, 4:30 PM GMT-3.*https:/,
  );
});

test('a group expands into visible recipients and reduces the room left', async () => {
  await openInvite();

  await pressControls(/^Climbers/);

  ['Ana', 'Leo', '2 selected · room for 17 more'].forEach(expectText);
});

test('a group whose members are all invited adds nobody', async () => {
  const phone = createOrganizerPhone();
  phone.backend.setDocuments({ invites: createGroup().members.map(createInvite) });
  await openInvite(phone);

  await pressControls(/^Climbers/);

  expectText('Those people are already invited.');
});

test('a 21st participant is refused', async () => {
  const phone = createOrganizerPhone();
  phone.backend.documents.participants.push(
    ...Array.from({ length: 19 }, (_, index) => createInvitee({ id: `${index}` })),
  );
  await openInvite(phone);

  await sendToNumber('2025550143');

  expectText('A meeting can have up to 20 people.');
});

test('only the chosen number of the chosen contact leaves the phone', async () => {
  const { backend } = await openInvite();

  await pressControls(/^Alex Moreno/, /mobile$/, 'Send');

  expect(backend.getInputs('createInvites')).toEqual([
    { meetingId: MEETING_ID, invitees: [{ phone: '+12025550163', label: 'Alex Moreno' }] },
  ]);
});

test('of 5,000 contacts, fewer than 50 rows are rendered', async () => {
  const phone = createOrganizerPhone();
  phone.contacts = createSampleContacts(5_000);

  await openInvite(phone);

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

test('without contacts permission, typing and groups remain', async () => {
  const phone = createOrganizerPhone();
  phone.permissions.contacts = 'blocked';

  await openInvite(phone);

  expectNoText('Alex Moreno');
  expect(screen.getAllByLabelText(/^(Phone number|Climbers)/)).toHaveLength(2);
});

test.each([
  ['undetermined', 'Allow contacts', 'prompt contacts'],
  ['limited', 'Choose more', 'extend contact access'],
  ['blocked', 'Open Settings', 'open app settings'],
] as const)('with contacts %s, "%s" asks the system', async (permission, label, systemCall) => {
  const phone = createOrganizerPhone();
  phone.permissions.contacts = permission;
  await openInvite(phone);

  await pressControls(label);

  expect(phone.systemCalls).toEqual([systemCall]);
});

test('a failed SMS is reported and can be sent again', async () => {
  await openInvite();
  await sendToNumber(FAILING_PHONE);
  expectText(/couldn’t be sent/);

  await pressControls('Resend');

  expectText('Text sent');
});

test('the invited people can be saved as a group', async () => {
  const { backend } = await openInvite();
  await pressControls(/^Maya Chen/, /^Noah Silva/, 'Send', 'Save these people as a group');
  await typeText('Group name', 'Neighbours');

  await pressControls('Save group');

  expect(backend.getInputs('saveGroup')).toMatchObject([
    { name: 'Neighbours', members: [{ label: 'Maya Chen' }, { label: 'Noah Silva' }] },
  ]);
});
