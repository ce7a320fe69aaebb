import { MINUTE_MS } from '../../domain/time';
import type { FakePhone } from '../../tests/support/FakePhone';
import { createEta, createFix, createParticipant, MEETING_ID } from '../../tests/support/fixtures';
import { createAna, createLivePhone, openLiveMap } from '../../tests/support/liveMeeting';
import {
  advanceTime,
  expectNoText,
  expectText,
  openMap,
  pressControls,
  runAndSettle,
} from '../../tests/support/screens';

function findMarker(phone: FakePhone, name: string) {
  return phone.mapScene?.markers.find((marker) => marker.name === name);
}

function pauseAna({ backend }: FakePhone) {
  const participants = [createParticipant(), createAna({ sharing: false, isPaused: true })];
  return runAndSettle(() => backend.setDocuments({ participants, fixes: [createFix()] }));
}

test('a marker has initials, minutes and a heading', async () => {
  expect(findMarker(await openLiveMap(), 'Ana')).toMatchObject({
    initials: 'AR',
    detail: '38 min',
    heading: 270,
    state: 'live',
  });
});

test('a marker fades after two minutes', async () => {
  const phone = await openLiveMap();

  await advanceTime(2 * MINUTE_MS + 5_000);

  expect(findMarker(phone, 'Ana')).toMatchObject({ state: 'stale', detail: 'last seen' });
});

test('an open map keeps a paused marker, outside auto-fit', async () => {
  const phone = await openLiveMap();

  await pauseAna(phone);

  expect(findMarker(phone, 'Ana')).toMatchObject({ state: 'paused', lon: -56.15 });
  expect(phone.mapScene?.cameraTargets).toHaveLength(2);
});

test('a pause in the background does not bring back the marker of an earlier pause', async () => {
  const phone = await openLiveMap();
  const { participants, fixes } = phone.backend.documents;
  await pauseAna(phone);
  await runAndSettle(() => phone.backend.setDocuments({ participants, fixes }));
  await runAndSettle(() => phone.setStatus({ isForeground: false }));
  await pauseAna(phone);

  await runAndSettle(() => phone.setStatus({ isForeground: true }));

  expect(findMarker(phone, 'Ana')).toBeUndefined();
});

test('a map opened after a pause has no marker for that person', async () => {
  const phone = await openLiveMap();
  await pressControls('Back');
  await pauseAna(phone);

  await openMap(phone);

  expect(findMarker(phone, 'Ana')).toBeUndefined();
});

test('a user who does not share sees their position without sending it', async () => {
  const phone = await openLiveMap(createLivePhone({ shareIdByUserId: {} }));

  expect(findMarker(phone, 'You')?.state).toBe('private');
  expect(JSON.stringify(phone.backend.requests)).not.toContain('"lat"');
});

test('M1: after a gesture the camera holds through five fixes, until "Fit all"', async () => {
  const phone = await openLiveMap();
  await runAndSettle(() => phone.sendFromMap({ type: 'gesture' }));
  for (let index = 0; index < 5; index += 1) {
    await runAndSettle(() =>
      phone.backend.setDocuments({ fixes: [createFix({ lon: -56.1 + index / 100 })] }),
    );
    expect(phone.mapScene?.cameraTargets).toEqual([]);
  }

  await pressControls('Fit all');

  expect(phone.mapScene?.cameraTargets).toHaveLength(2);
});

test("M1: the app's own camera move leaves auto-fit on", async () => {
  const phone = await openLiveMap();

  await runAndSettle(() =>
    phone.sendFromMap({ type: 'cameraChange', camera: { lat: 0, lon: 0, zoom: 3 } }),
  );

  expectNoText('Fit all');
});

test('tapping a row focuses that person and draws their route', async () => {
  const phone = await openLiveMap();

  await pressControls(/^Ana Ruiz/);

  expect(phone.mapScene).toMatchObject({
    focusedMarkerId: 'participant-ana',
    route: { polyline: createEta().routePolyline },
  });
});

test('tapping a group of markers offers each person', async () => {
  const phone = await openLiveMap();
  await runAndSettle(() =>
    phone.sendFromMap({ type: 'press', markerIds: ['participant-ana', 'participant-sam'] }),
  );

  await pressControls('You, Sharing');

  expect(phone.mapScene?.focusedMarkerId).toBe('participant-sam');
});

test('S12: a meeting that ended in the background has no markers on return', async () => {
  const phone = await openLiveMap();
  await runAndSettle(() => phone.setStatus({ isForeground: false }));
  phone.backend.endMeeting(MEETING_ID);

  await runAndSettle(() => phone.setStatus({ isForeground: true }));

  expectText('Meeting ended');
  expect(phone.mapScene?.markers).toEqual([]);
});

test('a map that cannot be drawn offers a reload and keeps the list', async () => {
  const phone = await openLiveMap();

  await runAndSettle(() => phone.sendFromMap({ type: 'failed' }));

  ['Reload map', 'Ana Ruiz'].forEach(expectText);
});
