import { expect } from '@playwright/test';

import { getEtas, getGroups } from '../../functions/src/shared/collections';
import { readDocument, readDocuments } from '../../functions/src/shared/database';
import { createGroup, getPointAt } from '../support/fixtures';
import {
  getScheduledDetails,
  organizeMeeting,
  setUpMeeting,
  sharePosition,
} from './support/meetings';
import { createLogin, createPerson, reservePhoneNumber } from './support/people';
import { listFixOwners, readInviteUrl, readSmsTexts } from './support/serverState';
import { test } from './support/test';

const CLOCK_TIME = /\d+:\d\d\s[AP]M/;
const NUMBER_FIELD = 'Name or phone number';

test('acceptance 1: create a meeting', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signUp(await createLogin('Sam Rivera'));
  await expect(phone.getText('No meetings yet')).toBeVisible();

  await phone.tapControls('Create', /^Choose a place/);
  await phone.typeText('Search places or addresses', 'cafe brasilero');
  await phone.tapControls(/^Café Brasilero/, 'In 30 min', 'Create meeting', 'Invite later', 'Back');

  await expect(phone.getText('Active')).toBeVisible();
  await expect(phone.getControl(/^Café Brasilero.*1 person, Live$/)).toBeVisible();
});

test('acceptance 2: invite by number', async ({ openPhone }) => {
  const { sam } = await setUpMeeting();
  const number = await reservePhoneNumber();
  const phone = await (await openPhone({ login: sam.login })).openMap();
  await phone.tapControls('Meeting options', 'Invite people');

  await phone.typeText(NUMBER_FIELD, '123');
  await phone.tapControls('Send');
  await expect(phone.getText(/number is too short/)).toBeVisible();

  await phone.typeText(NUMBER_FIELD, number);
  await phone.tapControls('Send', 'Open the map');
  await expect(phone.getRow(number.slice(-4))).toContainText('Invited');
});

test('acceptance 3: join from an invite', async ({ openPhone }) => {
  const sam = await createPerson('Sam Rivera');
  const leo = await createLogin('Leo Park');
  await organizeMeeting(sam, [leo]);
  const organizerPhone = await (await openPhone({ login: sam.login })).openMap();
  const guestPhone = await openPhone({
    path: (await readInviteUrl(leo.phone)).pathname,
    locationAccess: 'undetermined',
  });

  await guestPhone.signUp(leo);
  await guestPhone.tapControls('Join');

  await Promise.all([
    expect(organizerPhone.getMarker(/Leo/)).toBeVisible({ timeout: 20_000 }),
    expect(guestPhone.getMarker(/^You( · \d+ min)?$/)).toBeVisible({ timeout: 20_000 }),
  ]);
});

test('acceptance 4: arrival time', async ({ openPhone }) => {
  const { sam, ana, meetingId } = await setUpMeeting();
  // On foot, 300 m always changes the displayed minute.
  await ana.backend.callFunction('setTravelMode', { meetingId, mode: 'walk' });
  const viewerPhone = await (await openPhone({ login: sam.login })).openMap();
  const travelerPhone = await (
    await openPhone({ login: ana.login, position: getPointAt(5_000) })
  ).openMap();
  await travelerPhone.tapControls('Share location');
  const arrivalTime = viewerPhone.getRow('Ana Ruiz').getByText(CLOCK_TIME);
  const firstText = await arrivalTime.innerText();
  const firstEta = await readDocument(getEtas(meetingId).doc(ana.userId));

  await travelerPhone.changeSimulation({ position: getPointAt(4_700) });

  await expect(arrivalTime).not.toHaveText(firstText, { timeout: 60_000 });
  expect((await readDocument(getEtas(meetingId).doc(ana.userId)))?.etaSeconds).toBeLessThan(
    firstEta!.etaSeconds!,
  );
});

test('acceptance 5: arrival marking', async ({ openPhone }) => {
  const { sam, ana } = await setUpMeeting();
  const viewerPhone = await (await openPhone({ login: sam.login })).openMap();
  const travelerPhone = await (
    await openPhone({ login: ana.login, position: getPointAt(150) })
  ).openMap();
  await travelerPhone.tapControls('Share location');
  await expect(viewerPhone.getRow('Ana Ruiz')).toContainText('On time');

  await travelerPhone.changeSimulation({ position: getPointAt(79) });

  await expect(viewerPhone.getRow('Ana Ruiz')).toContainText('Arrived');
});

test('acceptance 6: pause sharing', async ({ openPhone }) => {
  const { sam, ana, meetingId } = await setUpMeeting();
  const viewerPhone = await (await openPhone({ login: sam.login })).openMap();
  const travelerPhone = await (
    await openPhone({ login: ana.login, position: getPointAt(5_000) })
  ).openMap();
  await travelerPhone.tapControls('Share location');
  await expect(viewerPhone.getMarker(/Ana/)).toBeVisible();

  await travelerPhone.tapControls('Pause sharing');
  await travelerPhone.changeSimulation({ position: getPointAt(3_000) });

  await expect(viewerPhone.getMarker('Ana · paused')).toBeVisible();
  await expect(travelerPhone.getMarker('You · not shared')).toBeVisible();
  expect(await listFixOwners(meetingId)).toEqual([]);
});

test('acceptance 7: sharing only while active', async ({ openPhone }) => {
  const [sam, ana] = [await createPerson('Sam Rivera'), await createPerson('Ana Ruiz')];
  const meetingId = await organizeMeeting(sam, [ana.login], getScheduledDetails());
  const guestPhone = await openPhone({ login: ana.login });
  await guestPhone.tapControls(/You’re invited/, 'Join');
  await expect(guestPhone.getMarker('You · not shared')).toBeVisible();
  expect((await guestPhone.readSimulation()).isTracking).toBe(false);
  expect(await listFixOwners(meetingId)).toEqual([]);

  const organizerPhone = await (await openPhone({ login: sam.login })).openMap();
  await organizerPhone.tapControls('Meeting options', 'Start now', 'Start now');

  await expect(organizerPhone.getMarker(/Ana/)).toBeVisible();
  expect(await listFixOwners(meetingId)).toEqual([ana.userId]);
});

test('acceptance 8: meeting end', async ({ openPhone }) => {
  const { sam, ana } = await setUpMeeting();
  const organizerPhone = await (await openPhone({ login: sam.login })).openMap();
  const guestPhone = await (
    await openPhone({ login: ana.login, position: getPointAt(5_000) })
  ).openMap();
  for (const phone of [organizerPhone, guestPhone]) await phone.tapControls('Share location');
  await expect(guestPhone.getMarker(/Sam/)).toBeVisible();
  await expect(organizerPhone.getMarker(/Ana/)).toBeVisible();

  await organizerPhone.tapControls('Meeting options', 'End meeting', 'End meeting');

  for (const phone of [organizerPhone, guestPhone]) {
    await expect(phone.getText('Meeting ended')).toBeVisible();
    await expect(phone.getMarker()).toHaveCount(0);
    await expect(phone.getControl(/Meeting options|sharing$/)).toBeHidden();
    await phone.tapControls('Back');
    await expect(phone.getText('Past')).toBeVisible();
  }
});

test('acceptance 9: saved groups', async ({ openPhone }) => {
  const sam = await createPerson('Sam Rivera');
  const numbers = [
    await reservePhoneNumber(),
    await reservePhoneNumber(),
    await reservePhoneNumber(),
  ];
  const phone = await openPhone({ login: sam.login });
  await phone.tapControls('Groups', 'New group');
  await phone.typeText('Group name', 'Climbers');
  for (const number of numbers) {
    await phone.typeText(NUMBER_FIELD, number);
    await phone.tapControls('Add');
  }
  await phone.tapControls('Save group', 'Meetings');

  await phone.tapControls('Create', /^Choose a place/, 'My current location', 'Create meeting');
  await phone.tapControls('Climbers · 3', 'Send', 'Open the map');
  await expect(phone.getRow('Invited')).toHaveCount(3);

  await phone.tapControls('Meeting options', 'Invite people', 'Climbers · 3');
  await expect(phone.getText('Those people are already invited.')).toBeVisible();
  await phone.tapControls('Invite later');
  await expect(phone.getRow('Invited')).toHaveCount(3);
  for (const number of numbers) expect(await readSmsTexts(number)).toHaveLength(1);
});

test('acceptance 10: automatic zoom', async ({ openPhone }) => {
  const { sam, ana } = await setUpMeeting();
  const otherPhone = await (
    await openPhone({ login: ana.login, position: getPointAt(13_000, 3_000) })
  ).openMap();
  const phone = await (
    await openPhone({ login: sam.login, position: getPointAt(3_000, 3_000) })
  ).openMap();
  for (const sharingPhone of [otherPhone, phone]) await sharingPhone.tapControls('Share location');
  await expect(phone.getMarker(/min$/)).toHaveCount(2);
  await expect.poll(() => phone.measureFitPadding()).toBeGreaterThanOrEqual(60);

  await phone.dragVertically(100, 400);
  await expect.poll(() => phone.measureFitPadding()).toBeLessThan(0);

  await phone.tapControls('Fit all');
  await expect.poll(() => phone.measureFitPadding()).toBe(60);
  await expect(phone.getControl('Fit all')).toBeHidden();
});

test('acceptance 11: location denied', async ({ openPhone }) => {
  const [sam, ana] = [await createPerson('Sam Rivera'), await createPerson('Ana Ruiz')];
  const meetingId = await organizeMeeting(sam, [ana.login]);
  await sharePosition(sam, meetingId, getPointAt(2_000));
  const phone = await openPhone({
    login: ana.login,
    locationAccess: 'undetermined',
    promptResult: 'denied',
  });

  await phone.tapControls(/You’re invited/, 'Join');

  await expect(phone.getText('Sharing is off. Location permission was denied.')).toBeVisible();
  await expect(phone.getMarker(/Sam/)).toBeVisible();
  expect(await listFixOwners(meetingId)).toEqual([sam.userId]);
});

test('acceptance 12: delete account', async ({ openPhone }) => {
  const { sam, ana } = await setUpMeeting();
  await ana.backend.saveGroup(ana.userId, createGroup());
  const viewerPhone = await (await openPhone({ login: sam.login })).openMap();
  const phone = await openPhone({ login: ana.login });

  await phone.tapControls('Settings', 'Delete account', 'Delete account');

  await expect(phone.getControl('Send code')).toBeVisible();
  await expect(viewerPhone.getRow('Former member')).toBeVisible();
  await expect
    .poll(() => readDocuments(getGroups().where('ownerId', '==', ana.userId)))
    .toEqual([]);
});
