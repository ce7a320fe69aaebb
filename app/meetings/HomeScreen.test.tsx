import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../domain/time';
import { throwRefusal } from '../../tests/support/FakeBackend';
import {
  createInvitation,
  createInvitee,
  createMeeting,
  createParticipant,
  createScheduledMeeting,
  createUser,
  MEETING_ID,
} from '../../tests/support/fixtures';
import {
  advanceTime,
  createPhone,
  expectText,
  launchApp,
  pressControls,
} from '../../tests/support/screens';

test('lists meetings as Active, Upcoming and Past', async () => {
  const meetings = [
    createMeeting({ id: 'past', title: 'Old plan', status: 'ended', expiresAt: 0 }),
    createScheduledMeeting({ id: 'upcoming', title: 'Later plan' }),
    createMeeting({ title: 'Current plan' }),
  ];

  await launchApp(createPhone({ meetings }));

  const texts = screen
    .getAllByText(/^(Active|Upcoming|Past|\w+ plan)$/)
    .map(({ children }) => children[0]);
  expect(texts).toEqual(['Active', 'Current plan', 'Upcoming', 'Later plan', 'Past', 'Old plan']);
});

test('a card has the place, the start time and the count without those who declined', async () => {
  const participants = [
    createParticipant(),
    createInvitee(),
    createInvitee({ id: 'other', state: 'declined' }),
  ];

  await launchApp(createPhone({ meetings: [createMeeting()], participants }));

  expect(
    screen.getByLabelText('Friday dinner, Café Brasilero · Today, 7:30 PM, 2 people, Live'),
  ).toBeOnTheScreen();
});

test('a meeting moves to Past at expiresAt without a snapshot', async () => {
  await launchApp(createPhone({ meetings: [createMeeting({ expiresAt: Date.now() + 4_000 })] }));

  await advanceTime(6_000);

  expectText('Past');
});

test('an invitation opens its landing without the link', async () => {
  const phone = createPhone({ user: [createUser({ invitedMeetingIds: [MEETING_ID] })] });
  phone.backend.handlers.getInvite = () => createInvitation();
  await launchApp(phone);

  await pressControls(/Sunday brunch.*You’re invited/);

  expectText('Ana Ruiz invited you');
});

test('an invitation that expires disappears before the server withdraws it', async () => {
  const phone = createPhone({ user: [createUser({ invitedMeetingIds: [MEETING_ID] })] });
  phone.backend.handlers.getInvite = () => createInvitation();
  await launchApp(phone);
  phone.backend.handlers.getInvite = () => throwRefusal('invite-expired');

  await advanceTime(MINUTE_MS);

  expectText('No meetings yet');
});
