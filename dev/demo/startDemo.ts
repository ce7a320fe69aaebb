import { getFirestore } from 'firebase-admin/firestore';

import type { Place } from '../../domain/place';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/time';
import type { EmulatorAddress } from '../emulatorSettings';
import { warmUpFunctions } from '../launcher/warmUpFunctions';
import { SimulatedPhone } from '../simulation/SimulatedPhone';
import { GUEST_LOGIN, ORGANIZER_LOGIN } from '../testLogins';
import { FRIENDS } from './friends';
import { LiveDemo, type DemoFriend } from './LiveDemo';

const DEMO_FUNCTION_NAMES = [
  'searchPlaces',
  'createMeeting',
  'createInvites',
  'joinMeeting',
  'setTravelMode',
  'setSharing',
  'computeEta',
  'getInvite',
  'getServerTime',
  'setPushToken',
];

async function findNearestPlace(phone: SimulatedPhone, query: string): Promise<Place> {
  const [place] = (await phone.backend.callFunction('searchPlaces', { q: query })).places;
  if (!place) throw new Error(`the region has no place for query (${query})`);
  return place;
}

async function seedInvitation(host: SimulatedPhone): Promise<void> {
  const startAt = new Date(Date.now() + DAY_MS).setHours(19, 30, 0, 0);
  const place = await findNearestPlace(host, 'restaurant');
  const details = { title: 'Birthday dinner', place, startAt, endAt: startAt + 3 * HOUR_MS };
  await host.organizeMeeting(details, [ORGANIZER_LOGIN, GUEST_LOGIN]);
}

/** The dev panel adds a request and waits for its `meetingId`. */
function serveDemoRequests(demo: LiveDemo): void {
  getFirestore()
    .collection('devDemoRequests')
    .onSnapshot((snapshot) => {
      for (const { type, doc: request } of snapshot.docChanges()) {
        if (type !== 'added') continue;
        demo
          .ensureMeeting(request.get('shouldRestart'))
          .then((meetingId) => request.ref.update({ meetingId }))
          .catch(console.error);
      }
    });
}

export async function startDemo(address: EmulatorAddress): Promise<void> {
  await warmUpFunctions(address.ports, DEMO_FUNCTION_NAMES);

  function signInOrganizer(): Promise<SimulatedPhone> {
    return SimulatedPhone.signIn(address, ORGANIZER_LOGIN);
  }
  const organizer = await signInOrganizer();
  const members = FRIENDS.map(({ phone, displayName }) => ({ phone, label: displayName }));
  await organizer.backend.saveGroup('demo-group', { name: 'The usual crowd', members });

  const friends: DemoFriend[] = [];
  for (const friend of FRIENDS) {
    friends.push({ ...friend, phone: await SimulatedPhone.signIn(address, friend) });
  }
  if (friends[0]) await seedInvitation(friends[0].phone);

  const demo = new LiveDemo(signInOrganizer, friends, await findNearestPlace(organizer, 'cafe'));
  await demo.ensureMeeting(true);
  setInterval(() => demo.advanceTrips(), SECOND_MS);
  serveDemoRequests(demo);
}
