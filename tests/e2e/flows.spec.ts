import { expect } from '@playwright/test';

import { getFunctionUrl, PROJECT_ID } from '../../dev/emulatorSettings';
import { getFixes } from '../../functions/src/shared/collections';
import { readDocument } from '../../functions/src/shared/database';
import { getPointAt } from '../support/fixtures';
import { findUndeclaredIndexes } from '../support/indexes';
import { TEST_ADDRESS } from './support/browser';
import { organizeMeeting, setUpMeeting, sharePosition } from './support/meetings';
import { createPerson, reservePhoneNumber } from './support/people';
import { listFixOwners, readInviteUrl, readSmsTexts } from './support/serverState';
import { test, type OpenPhone } from './support/test';

async function openPlaceSearch(openPhone: OpenPhone) {
  const phone = await openPhone({ login: (await createPerson('Sam Rivera')).login });
  await phone.tapControls('Create', /^Choose a place/);
  return phone;
}

test('inviting a saved group takes six taps from Home, plus the search text', async ({
  openPhone,
}) => {
  const sam = await createPerson('Sam Rivera');
  const number = await reservePhoneNumber();
  await sam.backend.saveGroup(sam.userId, {
    name: 'Family',
    members: [{ phone: number, label: 'Mum' }],
  });
  const phone = await openPhone({ login: sam.login });

  await phone.tapControls('Create', /^Choose a place/);
  await phone.page.keyboard.type('brasilero');
  await phone.tapControls(/^Café Brasilero/, 'Create meeting', 'Family · 1', 'Send');

  await expect
    .poll(() => readSmsTexts(number))
    .toEqual([expect.stringContaining('Café Brasilero')]);
});

test('a link opens its landing in the running app', async ({ openPhone }) => {
  const ana = await createPerson('Ana Ruiz');
  const phone = await openPhone({ login: ana.login });
  await organizeMeeting(await createPerson('Sam Rivera'), [ana.login]);

  await phone.openLink(await readInviteUrl(ana.login.phone));

  await expect(phone.getText('Sam Rivera invited you')).toBeVisible();
});

test('the web page behind a link offers the app and no meeting details', async ({ page }) => {
  const { ana } = await setUpMeeting();

  await page.goto(
    getFunctionUrl(TEST_ADDRESS, 'web') + (await readInviteUrl(ana.login.phone)).pathname,
  );

  await expect(page.getByRole('link', { name: 'Open Nearly' })).toHaveAttribute(
    'href',
    /^nearly:\/\/invite\/\w+$/,
  );
  await expect(page.locator('body')).not.toContainText(/Sam|Brasilero|Friday/);
});

test('a house number can be the place', async ({ openPhone }) => {
  const phone = await openPlaceSearch(openPhone);

  await phone.typeText('Search places or addresses', '1447 ituzaingo');

  await expect(phone.getControl(/^Ituzaingó 1447, Address/)).toBeVisible();
});

test('a pin is named after the address that it was dragged to, and remembered', async ({
  openPhone,
}) => {
  const phone = await openPlaceSearch(openPhone);
  await phone.tapControls('Choose on map');
  const address = phone.getText(/^\D.* \d+.{0,5}$/);
  const firstAddress = await address.innerText();
  await expect(phone.page.getByLabel('Loading map')).toHaveCount(0);

  await phone.dragVertically(200, 500);
  await expect(address).not.toHaveText(firstAddress);
  await phone.tapControls('Meet here', /Montevideo$/);

  await expect(phone.getText('Recent')).toBeVisible();
});

test('a category chip lists the nearest places first', async ({ openPhone }) => {
  const phone = await openPlaceSearch(openPhone);

  await phone.tapControls('Café');

  const distanceTexts = phone.page.getByText(/^[\d.]+ k?m$/);
  await expect(distanceTexts.nth(5)).toBeVisible();
  const distancesM = (await distanceTexts.allInnerTexts()).map(
    (text) => parseFloat(text) * (text.endsWith('km') ? 1_000 : 1),
  );
  expect(distancesM).toEqual(distancesM.toSorted((first, second) => first - second));
});

test('one of 5,000 contacts can be found and chosen', async ({ openPhone }) => {
  const phone = await openPhone({
    login: (await createPerson('Sam Rivera')).login,
    contactCount: 5_000,
  });
  await phone.tapControls('Groups', 'New group');

  await phone.typeText('Name or phone number', 'okafor');
  await phone.tapControls(/^Robin Okafor/);

  await expect(phone.getControl('Remove Robin Okafor')).toBeVisible();
});

test("every query of the organizer's screens has a declared index", async ({ openPhone }) => {
  const { sam } = await setUpMeeting();
  const phone = await (await openPhone({ login: sam.login })).openMap();
  await phone.tapControls('Back', 'Groups', 'New group');

  expect(await findUndeclaredIndexes(PROJECT_ID)).toEqual([]);
});

test('without a listener, the client can read its open meetings', async () => {
  const { sam, meetingId } = await setUpMeeting();
  await sam.backend.callFunction('endMeeting', { meetingId: await organizeMeeting(sam, []) });

  expect(await sam.backend.fetchOpenMeetings(Date.now())).toMatchObject([{ id: meetingId }]);
});

test.describe('offline', () => {
  async function disconnectWhileSharing(openPhone: OpenPhone) {
    const { sam, ana, meetingId } = await setUpMeeting();
    await sharePosition(ana, meetingId, getPointAt(5_000));
    const phone = await (await openPhone({ login: sam.login })).openMap();
    await phone.tapControls('Share location');
    await expect(phone.getMarker(/min$/)).toHaveCount(2);
    await phone.changeSimulation({ isOnline: false });
    return { phone, sam, ana, meetingId };
  }

  test('a restart stays signed in and shows the cached map', async ({ openPhone }) => {
    const { phone } = await disconnectWhileSharing(openPhone);

    await (await phone.launchApp()).openMap();

    await expect(phone.getText(/^You’re offline/)).toBeVisible();
    await expect(phone.getMarker(/Ana/)).toBeVisible();
  });

  test('the newest position is sent on reconnection', async ({ openPhone }) => {
    const { phone, sam, meetingId } = await disconnectWhileSharing(openPhone);
    await phone.changeSimulation({
      waypoints: [getPointAt(3_000), getPointAt(2_000), getPointAt(1_000)],
    });
    await expect.poll(async () => (await phone.readSimulation()).waypoints).toEqual([]);
    expect(await readDocument(getFixes(meetingId).doc(sam.userId))).not.toMatchObject({
      lat: getPointAt(1_000).lat,
    });

    await phone.changeSimulation({ isOnline: true });

    await expect
      .poll(() => readDocument(getFixes(meetingId).doc(sam.userId)))
      .toMatchObject(getPointAt(1_000));
  });

  test('a pause survives a restart and purges the fix on reconnection', async ({ openPhone }) => {
    const { phone, ana, meetingId } = await disconnectWhileSharing(openPhone);
    await phone.tapControls('Pause sharing');
    await phone.launchApp();

    await phone.changeSimulation({ isOnline: true });

    await expect.poll(() => listFixOwners(meetingId)).toEqual([ana.userId]);
  });
});
