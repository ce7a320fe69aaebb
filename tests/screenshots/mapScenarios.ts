import { defineScenario, LONG_NAME } from './defineScenario';
import { FRIENDS } from '../../dev/demo/friends';
import { offsetCoordinates } from '../../dev/simulation/offsetCoordinates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { AVATAR_COLORS } from '../../domain/user';
import {
  getScheduledDetails,
  organizeMeeting,
  setUpMeeting,
  sharePosition,
} from '../e2e/support/meetings';
import { createPerson } from '../e2e/support/people';
import { CAFE, getPointAt, OUTSIDE_REGION, PARK } from '../support/fixtures';

const FRIEND_POSITIONS = [
  PARK,
  { ...offsetCoordinates(PARK, { northM: 700, eastM: -2_500 }), heading: 95 },
  { ...offsetCoordinates(PARK, { northM: 5_000, eastM: -3_000 }), heading: 120 },
];

export const liveMapScenario = defineScenario(async (openPhone, visitState) => {
  const sam = await createPerson('Sam Rivera', AVATAR_COLORS.Blue);
  const friends = await Promise.all(
    FRIENDS.slice(0, 3).map(({ displayName, avatarColor }) =>
      createPerson(displayName, avatarColor),
    ),
  );
  const logins = friends.map(({ login }) => login);
  const meetingId = await organizeMeeting(sam, logins, {
    title: 'Picnic in the park',
    place: PARK,
    startAt: Date.now() + 13 * MINUTE_MS,
  });
  for (const [index, friend] of friends.entries()) {
    await sharePosition(friend, meetingId, FRIEND_POSITIONS[index]!);
    await friend.backend.callFunction('setTravelMode', { meetingId, mode: FRIENDS[index]!.mode });
  }
  const startAt = Math.ceil(Date.now() / DAY_MS) * DAY_MS + 14 * HOUR_MS;
  const brunchId = await organizeMeeting(friends[0]!, [...logins, sam.login], {
    title: 'Birthday brunch',
    startAt,
  });
  const pastId = await organizeMeeting(sam, logins, { title: 'Quick coffee', startAt: Date.now() });
  for (const id of [brunchId, pastId])
    await friends[1]!.backend.callFunction('joinMeeting', { meetingId: id });
  await sam.backend.callFunction('endMeeting', { meetingId: pastId });

  const position = { ...offsetCoordinates(PARK, { northM: 2_000, eastM: 2_000 }), heading: 250 };
  const phone = await (
    await openPhone({ login: sam.login, position, backgroundPermission: 'undetermined' })
  ).openMap('Picnic');
  await phone.tapControls('Share location');
  await visitState(phone, 'sharing-explained', 'Put your phone away');
  await phone.tapControls('Continue');
  await visitState(phone, 'map', /^Everyone/);
  await phone.tapControls('Resize list', /^Maya Chen/);
  await visitState(phone, 'map-focus', 'Fit all');
  await phone.tapControls('Fit all', 'Meeting options');
  await visitState(phone, 'map-menu', 'Manage guests');
  await phone.tapControls('Close', /^Travel mode/);
  await visitState(phone, 'map-travel-mode', 'Cycling');
  await phone.tapControls('Close', 'Back');
  await visitState(phone, 'home', 'You’re invited');
});

export const mapNoticesScenario = defineScenario(async (openPhone, visitState) => {
  const { sam, ana, meetingId } = await setUpMeeting();
  await sharePosition(ana, meetingId, getPointAt(4_000));
  const phone = await (
    await openPhone({ login: sam.login, locationAccess: 'approximate' })
  ).openMap();
  await visitState(phone, 'map-no-permission', /^Sharing is off/);
  await phone.changeSimulation({ locationAccess: 'granted' });
  await phone.tapControls('Share location');
  await ana.changeIntent(meetingId, 'pause');
  await visitState(phone, 'map-paused-friend', /^Leave by/);
  await sharePosition(ana, meetingId, OUTSIDE_REGION);
  await visitState(phone, 'map-outside-region', 'estimate unavailable');
  await ana.reportPosition(getPointAt(4_000));
  await phone.getText(/^Everyone/).waitFor();

  await phone.changeSimulation({ isOnline: false });
  await phone.tapControls('Pause sharing');
  await phone.page.clock.setSystemTime(Date.now() + 3 * MINUTE_MS);
  await visitState(phone, 'map-offline', /last\sseen/);
  await phone.tapControls('Back');
  await visitState(phone, 'home-offline', /^Paused on this phone/);
});

export const sharingProblemsScenario = defineScenario(async (openPhone, visitState) => {
  const { sam, ana, meetingId } = await setUpMeeting();
  await sharePosition(ana, meetingId, getPointAt(4_000));
  await sharePosition(sam, meetingId, getPointAt(2_000, 2_000));
  const phone = await (
    await openPhone({ login: sam.login, notificationPermission: 'blocked' })
  ).openMap();
  await visitState(phone, 'map-notifications-off', /^Notifications are off/);
  await phone.tapControls('Resize list', 'Dismiss', 'Back');
  await visitState(phone, 'home-other-phone', /^Another phone/);
  await phone.openMap();
  await visitState(phone, 'map-other-phone', /^Another phone/);

  await phone.tapControls('Share from this phone');
  await phone.page.waitForFunction(
    () => window.nearlyDev.services.shareStore.findLiveShare()?.routedPosition,
  );
  await phone.changeSimulation({ accuracyM: 900 });
  await phone.page.clock.setSystemTime(Date.now() + MINUTE_MS);
  await visitState(phone, 'map-weak-signal', /^Weak GPS signal/);
  await phone.changeSimulation({ isDeliveringPositions: false });
  await phone.page.clock.setSystemTime(Date.now() + 4 * MINUTE_MS);
  await phone.getText(/^Weak GPS signal/).waitFor({ state: 'hidden' });
  await phone.page.clock.setSystemTime(Date.now() + 7 * MINUTE_MS);
  await visitState(phone, 'map-no-signal', /isn’t giving Nearly your location/);

  await phone.changeSimulation({ locationAccess: 'blocked' });
  await phone.getText(/^Sharing stopped/).waitFor();
  await phone.tapControls('Pause sharing', 'Resume sharing', 'Back');
  await visitState(phone, 'home-waiting-to-share', /Location is blocked/);
});

export const meetingLifecycleScenario = defineScenario(async (openPhone, visitState) => {
  const { sam, ana, meetingId } = await setUpMeeting(getScheduledDetails());
  const phone = await (await openPhone({ login: sam.login })).openMap();
  await phone.tapControls('Share location');
  await visitState(phone, 'map-scheduled', /^Sharing begins/);
  await phone.tapControls('When should I leave?');
  await visitState(phone, 'map-leave-by', /Reminder set/);
  await phone.tapControls('Meeting options', 'Edit meeting');
  await visitState(phone, 'form-edit', 'Save changes');
  await phone.tapControls('Back', 'Meeting options', 'Manage guests', 'Ana Ruiz, Joined');
  await visitState(phone, 'map-guest-menu', 'Remove from meeting');
  await phone.tapControls('Close');
  await sam.backend.callFunction('startMeeting', { meetingId });
  await sharePosition(ana, meetingId, getPointAt(20));
  await phone.changeSimulation({ position: getPointAt(-15) });
  await visitState(phone, 'map-everyone-here', 'Everyone’s here');
  await phone.tapControls('Meeting options', 'End meeting');
  await visitState(phone, 'map-end-dialog', 'End the meeting?');
  await phone.tapControls('End meeting');
  await phone.getText('End the meeting?').waitFor({ state: 'hidden' });
  await visitState(phone, 'map-past', 'Meet again');
});

export const crowdedMapScenario = defineScenario(async (openPhone, visitState) => {
  const sam = await createPerson('Sam Rivera');
  const firstNames =
    'Bruno Chloé Diego Elif Farah Hugo Inés Kenji Lena Mateo Nadia Omar Priya Rafa Sofía Teo Uma Vera';
  const guests = [];
  for (const name of [LONG_NAME, ...firstNames.split(' ')]) guests.push(await createPerson(name));
  const title = 'The long-awaited reunion of the graduating class of 2012 ✨';
  const meetingId = await organizeMeeting(
    sam,
    guests.map(({ login }) => login),
    { title, startAt: Date.now() + 12 * MINUTE_MS },
  );
  for (const [index, guest] of guests.slice(0, 17).entries()) {
    const position =
      index % 4 === 1
        ? CAFE
        : getPointAt(1_500 + ((index * 1_730) % 5_000), (index * 2_390) % 5_000);
    await sharePosition(guest, meetingId, position);
  }
  await guests[18]!.backend.callFunction('declineInvite', { meetingId });

  const phone = await (await openPhone({ login: sam.login })).openMap('The long');
  await phone.tapControls('Share location');
  await visitState(phone, 'map-20-people', /^18 of 19 there by/);
  await phone.tapControls('Resize list');
  await visitState(phone, 'map-20-people-list', LONG_NAME);
});
