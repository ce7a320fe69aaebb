import type { Invitation } from '../../domain/invite';
import { throwRefusal } from '../../tests/support/FakeBackend';
import type { FakePhone } from '../../tests/support/FakePhone';
import {
  createInvitation,
  createMeeting,
  createParticipant,
  MEETING_ID,
} from '../../tests/support/fixtures';
import {
  createPhone,
  expectText,
  launchApp,
  pressControls,
  runAndSettle,
} from '../../tests/support/screens';

async function openLink(
  getInvite: () => Invitation = () => createInvitation(),
  phone = createPhone(),
) {
  phone.backend.handlers.getInvite = getInvite;
  await launchApp(phone);
  await runAndSettle(() => phone.openUrl('nearly://invite/abc123'));
  return phone;
}

test('shows the organizer, the place, the time and the people', async () => {
  await openLink();

  ['Ana Ruiz invited you', 'Café Brasilero', 'Today, 10:00 PM', 'Ana', 'You', '•• 0187'].forEach(
    expectText,
  );
});

test('says when sharing really starts and ends', async () => {
  await openLink(() => createInvitation({ endAt: Date.parse('2027-03-08T00:00:00Z') }));

  expectText(/from 9:00 PM until 9:00 AM tomorrow/);
});

test("adds the meeting's local time for an invitee in another time zone", async () => {
  await openLink(() => createInvitation({ timeZone: 'America/Montevideo' }));

  expectText(/7:00 PM GMT-3 local time/);
});

test('opens although the phone does not know the time zone of the meeting', async () => {
  await openLink(() => createInvitation({ timeZone: 'Unknown/Zone' }));

  expectText('Today, 10:00 PM');
});

test("requests the invitation of the link's token", async () => {
  const { backend } = await openLink();

  expect(backend.getInputs('getInvite')).toEqual([{ inviteToken: 'abc123' }]);
});

describe('Join', () => {
  function listMeeting({ backend }: FakePhone) {
    backend.setDocuments({ meetings: [createMeeting()], participants: [createParticipant()] });
  }

  test.each(['undetermined', 'denied'] as const)(
    'asks for %s location permission and starts sharing',
    async (access) => {
      const phone = createPhone();
      phone.permissions.location = access;
      phone.backend.handlers.joinMeeting = () => listMeeting(phone);
      await openLink(undefined, phone);

      await pressControls('Join');

      expect(phone.systemCalls).toEqual(['prompt location', 'start tracking']);
    },
  );

  test('does not repeat a refused location prompt when the map opens again', async () => {
    const phone = createPhone();
    phone.permissions.location = 'undetermined';
    phone.promptResult = 'denied';
    phone.backend.handlers.joinMeeting = () => listMeeting(phone);
    await openLink(undefined, phone);

    await pressControls('Join', 'Back', /^Friday dinner/);

    expect(phone.systemCalls).toEqual(['prompt location']);
  });

  test('leaves no sharing request after it fails and the user declines', async () => {
    const phone = await openLink();
    phone.backend.handlers.joinMeeting = () => throwRefusal('unreachable');

    await pressControls('Join', 'Decline');

    expect(phone.services.shareStore.state.requestedMeetingIds).toEqual([]);
  });

  test('opens the map when the listener is slower than the response', async () => {
    const phone = await openLink();
    await pressControls('Join');

    await runAndSettle(() => listMeeting(phone));

    expectText('Pause sharing');
  });

  test('starts sharing although its response is lost', async () => {
    const phone = await openLink();
    phone.backend.handlers.joinMeeting = () => listMeeting(phone);
    phone.backend.network = 'lossy';
    await pressControls('Join');

    await runAndSettle(() => phone.backend.reconnectNetwork());

    expect(phone.isTracking).toBe(true);
  });
});

test('Decline says that it can be undone', async () => {
  const { backend } = await openLink();
  backend.handlers.declineInvite = () =>
    void (backend.handlers.getInvite = () => createInvitation({ status: 'declined' }));

  await pressControls('Decline');

  expectText('You declined. You can still join until it ends.');
});

test.each([
  ['full', 'This meeting is full'],
  ['joined', 'You’ve already joined this meeting.'],
  ['left', 'You left. You can join again until it ends.'],
] as const)('the status %s reads "%s"', async (status, text) => {
  await openLink(() => createInvitation({ status }));

  expectText(text);
});

test.each([
  ['invite-expired', 'This invitation has expired'],
  ['invite-cancelled', 'This meeting was cancelled'],
  ['invite-removed', 'You’re no longer invited'],
  ['invite-other-number', 'This was sent to another number'],
  ['invite-unknown', 'Invitation not found'],
  ['unreachable', 'Try again'],
] as const)('the refusal %s reads "%s"', async (reason, text) => {
  await openLink(() => throwRefusal(reason));

  expectText(text);
});

test('tapping an invitation push opens the landing', async () => {
  const phone = await launchApp();
  phone.backend.handlers.getInvite = () => createInvitation();

  await runAndSettle(() => phone.tapNotification(MEETING_ID));

  expectText('Ana Ruiz invited you');
});
