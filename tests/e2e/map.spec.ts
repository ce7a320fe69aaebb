import { expect } from '@playwright/test';

import { CAFE, getPointAt, OUTSIDE_REGION } from '../support/fixtures';
import {
  getScheduledDetails,
  setUpFullMeeting,
  setUpMeeting,
  sharePosition,
} from './support/meetings';
import { listFixOwners } from './support/serverState';
import { test, type OpenPhone } from './support/test';

/** Sam watches without location access, so Ana's is the only marker. */
async function openMapWithGuestMarker(
  openPhone: OpenPhone,
  details = {},
  position = getPointAt(3_000),
) {
  const { sam, ana, meetingId } = await setUpMeeting(details);
  await sharePosition(ana, meetingId, position);
  const phone = await (await openPhone({ login: sam.login, locationAccess: 'blocked' })).openMap();
  await expect(phone.getMarker(/Ana/)).toBeVisible();
  return { phone, sam, ana, meetingId };
}

test('M1: after a pinch the camera holds through five fixes', async ({ openPhone }) => {
  const { phone, ana } = await openMapWithGuestMarker(openPhone);
  const session = await phone.page.context().newCDPSession(phone.page);
  await session.send('Input.synthesizePinchGesture', {
    x: 195,
    y: 180,
    scaleFactor: 1.6,
    gestureSourceType: 'touch',
  });
  await expect(phone.getControl('Fit all')).toBeVisible();
  await (await phone.pin.elementHandle())?.waitForElementState('stable');
  const pinBox = await phone.pin.boundingBox();

  for (const eastM of [4_000, 5_000, 6_000, 7_000, 0]) await ana.reportPosition(getPointAt(eastM));

  await expect(phone.getRow('Ana Ruiz')).toContainText('Arrived');
  expect(await phone.pin.boundingBox()).toEqual(pinBox);
});

test('M1: following someone out of view does not turn auto-fit off', async ({ openPhone }) => {
  const { phone, ana } = await openMapWithGuestMarker(openPhone);
  const firstLabel = await phone.getMarker(/Ana/).innerText();

  await ana.reportPosition(getPointAt(9_000, 6_000));

  await expect(phone.getMarker(/Ana/)).not.toHaveText(firstLabel, { useInnerText: true });
  await (await phone.getMarker(/Ana/).elementHandle())?.waitForElementState('stable');
  await expect.poll(() => phone.measureFitPadding()).toBeGreaterThanOrEqual(60);
  await expect(phone.getControl('Fit all')).toBeHidden();
});

test('the camera uses the area that a lowered sheet uncovers', async ({ openPhone }) => {
  const { phone } = await openMapWithGuestMarker(openPhone, {}, getPointAt(0, 5_000));

  await phone.dragVertically(432, 780, 195);

  await expect.poll(async () => (await phone.pin.boundingBox())?.y).toBeGreaterThan(600);
  await expect.poll(() => phone.measureFitPadding()).toBe(60);
});

test('the sheet keeps its height across a visit to another screen', async ({ openPhone }) => {
  const { phone } = await openMapWithGuestMarker(openPhone);
  const sheet = phone.page.getByTestId('sheet');
  const sheetBox = await sheet.boundingBox();

  await phone.tapControls('Meeting options', 'Invite people', 'Invite later', 'Directions');

  expect((await sheet.boundingBox())?.y).toBe(sheetBox?.y);
});

test('a marker glides to its next fix and points along its heading', async ({ openPhone }) => {
  const { phone, ana } = await openMapWithGuestMarker(openPhone);
  const positions = await phone.getMarker(/Ana/).evaluateHandle((marker: HTMLElement) => {
    const seenPositions = new Set<string>();
    new MutationObserver(() =>
      seenPositions.add(marker.style.getPropertyValue('--position')),
    ).observe(marker, { attributes: true });
    return seenPositions;
  });

  await ana.reportPosition({ ...getPointAt(2_500), heading: 270 });

  await expect(phone.getMarker(/Ana/)).toHaveCSS('--heading', '270deg');
  await expect.poll(() => positions.evaluate(({ size }) => size)).toBeGreaterThan(3);
});

test('20 people at one point stay tappable', async ({ openPhone }) => {
  const { organizer, people, meetingId } = await setUpFullMeeting();
  for (const person of people) await sharePosition(person, meetingId, getPointAt(3_000));
  const phone = await (await openPhone({ login: organizer.login })).openMap();
  await expect(phone.getMarker()).toContainText('+18');

  await phone.getMarker().click();
  await phone.tapControls('Guest7, Sharing');

  await expect(phone.getMarker(/^Guest7/)).toContainText(/Guest7 · \d+ min/);
});

test('tapping a marker sends its route to the map', async ({ openPhone }) => {
  const { phone } = await openMapWithGuestMarker(openPhone);
  const received = await phone.pin.evaluateHandle(() => {
    const polylines: string[] = [];
    window.addEventListener('message', ({ data }) =>
      polylines.push(JSON.parse(data).scene?.route?.polyline ?? ''),
    );
    return polylines;
  });

  await phone.getMarker(/Ana/).click();

  await expect(phone.getControl('Fit all')).toBeVisible();
  await expect
    .poll(() => received.evaluate((polylines) => polylines.join('').length))
    .toBeGreaterThan(50);
});

test('the headline follows the group from late to arrived', async ({ openPhone }) => {
  const { phone, sam, ana, meetingId } = await openMapWithGuestMarker(openPhone, {
    startAt: Date.now(),
  });
  await expect(phone.getText(/^1 of 2 there by/)).toBeVisible();

  await sharePosition(sam, meetingId, CAFE);
  await expect(phone.getText(/^Everyone there by/)).toBeVisible();
  await expect(phone.getRow('Ana Ruiz')).toContainText(/\d+ min late/);

  await ana.reportPosition(CAFE);
  await expect(phone.getText('Everyone’s here')).toBeVisible();
});

test('an arrival vibrates and animates', async ({ openPhone }) => {
  const { phone, ana } = await openMapWithGuestMarker(openPhone);
  await phone.page.evaluate(() => {
    navigator.vibrate = () => Boolean((document.body.dataset.vibrated = 'true'));
  });

  await ana.reportPosition(CAFE);

  await expect(phone.page.locator('body')).toHaveAttribute('data-vibrated');
  await expect(phone.map.locator('.avatar')).toHaveCSS('animation-name', 'scale-in');
});

test('switching from driving to walking turns "Leave by" into lateness', async ({ openPhone }) => {
  const { sam } = await setUpMeeting();
  const phone = await (
    await openPhone({ login: sam.login, position: getPointAt(4_000) })
  ).openMap();
  await phone.tapControls('Share location');
  await expect(phone.getText(/^Leave by/)).toBeVisible();

  await phone.tapControls('Travel mode: Driving', 'Walking');

  await expect(phone.getRow('You')).toContainText('min late');
  await expect(phone.getText(/^Leave by/)).toBeHidden();
});

test('"When should I leave?" sets a reminder before activation', async ({ openPhone }) => {
  const { sam } = await setUpMeeting(getScheduledDetails());
  const phone = await (await openPhone({ login: sam.login })).openMap();

  await phone.tapControls('When should I leave?');

  await expect(phone.getText(/^Leave by .* min drive · Reminder set$/)).toBeVisible();
  expect((await phone.readSimulation()).reminders).toMatchObject([
    { kind: 'active' },
    { kind: 'leave' },
  ]);
});

test('a user who does not share sees their own position, and nothing is stored', async ({
  openPhone,
}) => {
  const { sam, meetingId } = await setUpMeeting();

  const phone = await (await openPhone({ login: sam.login })).openMap();

  await expect(phone.getMarker('You · not shared')).toBeVisible();
  expect(await listFixOwners(meetingId)).toEqual([]);
});

test('"Directions" hands the place to the maps app', async ({ openPhone }) => {
  const { phone } = await openMapWithGuestMarker(openPhone);

  await phone.tapControls('Directions');

  expect((await phone.readSimulation()).openedTarget).toBe('Directions to Café Brasilero (drive)');
});

test('someone outside the region has a marker and a distance, but no time', async ({
  openPhone,
}) => {
  const { phone } = await openMapWithGuestMarker(openPhone, {}, OUTSIDE_REGION);

  await expect(phone.getRow('Ana Ruiz')).toContainText(/203 km away.*–estimate unavailable/);
  await expect(phone.getText(/cover Montevideo/)).toBeVisible();
});

test('someone on another continent is still in view', async ({ openPhone }) => {
  const { phone } = await openMapWithGuestMarker(openPhone, {}, { lat: 35.7, lon: 139.7 });

  await expect.poll(() => phone.measureFitPadding()).toBeGreaterThanOrEqual(60);
});

test('markup in a name stays text on the map', async ({ openPhone }) => {
  const { phone, ana } = await openMapWithGuestMarker(openPhone, {
    place: { ...CAFE, name: '<img src=x>' },
  });

  await ana.backend.updateProfile({
    displayName: '<b>Ana</b>',
    avatarColor: ana.login.avatarColor,
  });

  await expect(phone.getMarker()).toContainText('<b>Ana</b>');
  await expect(phone.map.locator('b, img')).toHaveCount(0);
});
