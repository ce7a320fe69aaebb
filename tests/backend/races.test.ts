import { setTimeout } from 'node:timers/promises';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';

import { LOOPBACK_HOST, TEST_PORTS } from '../../dev/emulatorSettings';
import { createFix, getPointAt } from '../support/fixtures';
import {
  addGuest,
  changeSharing,
  listPositionOwners,
  setUpEmptyMeeting,
} from './support/scenarios';
import { BACKEND_PROJECT_ID, callFunction } from './support/server';

const RACE_COUNT_PER_ACTION = 34;

const guestApp = initializeApp({ projectId: BACKEND_PROJECT_ID }, 'guest');
const guestFirestore = getFirestore(guestApp);
connectFirestoreEmulator(guestFirestore, LOOPBACK_HOST, TEST_PORTS.firestore, {
  mockUserToken: { sub: 'gabe' },
});
setLogLevel('silent');

afterAll(() => deleteApp(guestApp));

/** Writes through the security rules, as the phone does. */
function writeGuestFix(meetingId: string) {
  const fix = createFix({ ...getPointAt(3_000), meetingId, userId: 'gabe' });
  return setDoc(doc(guestFirestore, `meetings/${meetingId}/fixes/gabe`), {
    ...fix,
    recordedAt: new Date(),
  });
}

test.each(['pause', 'leave', 'end'] as const)(
  `${RACE_COUNT_PER_ACTION} races of a fix and computeEta against %s leave no position`,
  async (action) => {
    for (let raceIndex = 0; raceIndex < RACE_COUNT_PER_ACTION; raceIndex += 1) {
      const { organizer, meetingId } = await setUpEmptyMeeting();
      const guest = await addGuest(organizer, meetingId, 'Gabe');
      await changeSharing(guest, meetingId, 'share-gabe');
      await writeGuestFix(meetingId);
      const stopSharing = {
        pause: () => changeSharing(guest, meetingId, null),
        leave: () => callFunction(guest, 'leaveMeeting', { meetingId }),
        end: () => callFunction(organizer, 'endMeeting', { meetingId }),
      }[action];

      // The delays sweep the stop from before both writes to after them.
      await Promise.all([
        Promise.allSettled([
          callFunction(guest, 'computeEta', { meetingId }),
          setTimeout(50).then(() => writeGuestFix(meetingId)),
        ]),
        setTimeout(raceIndex * 2).then(stopSharing),
      ]);

      expect(await listPositionOwners(meetingId)).toEqual([]);
    }
  },
);
