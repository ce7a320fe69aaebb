import { defineScenario } from './defineScenario';
import { FRIENDS } from '../../dev/demo/friends';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { AVATAR_COLORS } from '../../domain/user';
import { organizeMeeting } from '../e2e/support/meetings';
import { createLogin, createPerson } from '../e2e/support/people';
import { readInviteUrl } from '../e2e/support/serverState';

const SEARCH_FIELD = 'Search places or addresses';

export const meetingCreationScenario = defineScenario(async (openPhone, visitState) => {
  const phone = await openPhone({
    login: (await createPerson('Sam Rivera')).login,
    contactsPermission: 'undetermined',
  });
  await phone.tapControls('Create', 'Create meeting');
  await visitState(phone, 'form-invalid', 'Choose where to meet.');
  await phone.tapControls(/^Choose a place/, 'Choose on map');
  await visitState(phone, 'search-pin', 'Montevideo');
  await phone.tapControls('Meet here', /Montevideo$/);
  await visitState(phone, 'search-suggestions', 'Recent');
  await phone.changeSimulation({ isOnline: false });
  await visitState(phone, 'search-offline', 'Search needs a connection');
  await phone.changeSimulation({ isOnline: true });

  await phone.page.route('**/searchPlaces', () => undefined);
  await phone.typeText(SEARCH_FIELD, 'zz');
  await visitState(phone, 'search-loading', 'Where to meet');
  await phone.page.route('**/searchPlaces', (route) => route.abort());
  await phone.typeText(SEARCH_FIELD, 'zzz');
  await visitState(phone, 'search-error', 'Try again');
  await phone.page.unrouteAll();
  await phone.typeText(SEARCH_FIELD, 'zzzzqq');
  await visitState(phone, 'search-empty', 'No places found');
  await phone.typeText(SEARCH_FIELD, 'brasil');
  await visitState(phone, 'search-results', /km$/);
  await phone.typeText(SEARCH_FIELD, 'cafe brasilero');
  await phone.tapControls(/^Café Brasilero/);
  await phone.typeText('Title (optional)', 'Coffee catch-up');
  await visitState(phone, 'form', 'Café Brasilero');

  await phone.tapControls('Create meeting');
  await visitState(phone, 'invite-no-contacts', 'Allow contacts');
  await phone.tapControls('Allow contacts', /^Bruno Acosta/, /^Bruno Berg/, /^Ana Ruiz/);
  await visitState(phone, 'invite', 'Send');
  await phone.page.route('**/createInvites', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.result.results[0].status = 'failed';
    await route.fulfill({ response, json });
  });
  await phone.tapControls('Send');
  await visitState(phone, 'invite-report', 'Resend');
});

export const landingStatesScenario = defineScenario(async (openPhone, visitState) => {
  const sam = await createPerson('Sam Rivera', AVATAR_COLORS.Blue);
  const ana = await createPerson('Ana Ruiz', AVATAR_COLORS.Teal);
  const guests = await Promise.all(
    FRIENDS.slice(1, 3).map(({ displayName, avatarColor }) =>
      createPerson(displayName, avatarColor),
    ),
  );
  const stranger = await createLogin('Stranger');
  const startAt = Math.ceil(Date.now() / DAY_MS) * DAY_MS + 14 * HOUR_MS;
  const details = { title: 'Birthday brunch', startAt, endAt: startAt + 2 * HOUR_MS };
  const meetingId = await organizeMeeting(
    ana,
    [...guests.map(({ login }) => login), sam.login, stranger],
    details,
  );
  for (const guest of guests) await guest.backend.callFunction('joinMeeting', { meetingId });
  const inviteUrl = await readInviteUrl(sam.login.phone);
  const phone = await openPhone({ login: sam.login });

  async function visitLink(url: URL | string, stateName: string, readyText: string | RegExp) {
    await phone.openLink(url);
    await visitState(phone, stateName, readyText);
    await phone.tapControls(/^(Close|Back)$/);
  }

  await visitLink(inviteUrl, 'landing', 'Decline');
  await visitLink('nearly://invite/unknown', 'landing-unknown', 'Invitation not found');
  await visitLink(await readInviteUrl(stranger.phone), 'landing-other-number', /another number/);
  await phone.changeSimulation({ isOnline: false });
  await visitLink(inviteUrl, 'landing-offline', 'No connection');
  await phone.changeSimulation({ isOnline: true });
  await sam.backend.callFunction('declineInvite', { meetingId });
  await visitLink(inviteUrl, 'landing-declined', /^You declined/);
  await sam.backend.callFunction('joinMeeting', { meetingId });
  await visitLink(inviteUrl, 'landing-joined', 'Open the map');
  await sam.backend.callFunction('leaveMeeting', { meetingId });
  const invitees = await Promise.all(Array.from({ length: 16 }, () => createLogin('Guest')));
  await ana.backend.callFunction('createInvites', { meetingId, invitees });
  await visitLink(inviteUrl, 'landing-full', 'This meeting is full');
  await ana.backend.callFunction('cancelMeeting', { meetingId });
  await visitLink(inviteUrl, 'landing-cancelled', 'This meeting was cancelled');

  await ana.backend.callFunction('endMeeting', {
    meetingId: await organizeMeeting(ana, [sam.login]),
  });
  await visitLink(await readInviteUrl(sam.login.phone), 'landing-expired', /has expired/);

  const otherId = await organizeMeeting(ana, []);
  const { results } = await ana.backend.callFunction('createInvites', {
    meetingId: otherId,
    invitees: [sam.login],
  });
  await ana.backend.callFunction('removeParticipant', {
    meetingId: otherId,
    participantId: results[0]!.participantId,
  });
  await visitLink(await readInviteUrl(sam.login.phone), 'landing-removed', /no longer invited/);
});
