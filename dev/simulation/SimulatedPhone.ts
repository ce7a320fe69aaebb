import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import type { Backend } from '../../app/backend/backend';
import { createFirebaseBackend } from '../../app/backend/createFirebaseBackend';
import type { FirebaseClients } from '../../app/backend/firebaseClients';
import { ServerClock } from '../../app/backend/ServerClock';
import { LocationPublisher } from '../../app/sharing/LocationPublisher';
import { ShareStore } from '../../app/sharing/ShareStore';
import type { MeetingInput } from '../../domain/meeting';
import { createEmulatorClients } from '../emulatorClients';
import type { EmulatorAddress } from '../emulatorSettings';
import { fetchTestToken, type TestLogin } from '../testLogins';
import { createMemoryStorage } from './memoryStorage';
import type { Waypoint } from './routeTravel';

/** A phone without a screen. It uses the app's own backend client and publisher. */
export class SimulatedPhone {
  readonly clients: FirebaseClients;
  readonly backend: Backend;
  readonly publisher: LocationPublisher;

  private constructor(
    address: EmulatorAddress,
    readonly login: TestLogin,
  ) {
    const storage = createMemoryStorage();
    this.clients = createEmulatorClients(address, inMemoryPersistence, randomUUID());
    this.backend = createFirebaseBackend(this.clients);
    const clock = new ServerClock(storage, this.backend);
    const shareStore = new ShareStore({ storage, generateId: randomUUID }, clock);
    this.publisher = new LocationPublisher(this.backend, clock, shareStore);
  }

  static async signIn(address: EmulatorAddress, login: TestLogin): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(address, login);
    await phone.backend.signIn(await fetchTestToken(address, login));
    return phone;
  }

  get userId(): string {
    const user = this.clients.auth.currentUser;
    if (!user) throw new Error(`login (${this.login.displayName}) is signed out`);
    return user.uid;
  }

  /** Creates a meeting, invites `guests` and returns its id. */
  async organizeMeeting(
    details: Omit<MeetingInput, 'meetingId' | 'timeZone'>,
    guests: TestLogin[],
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  ): Promise<string> {
    const meetingId = randomUUID();
    await this.backend.callFunction('createMeeting', { ...details, meetingId, timeZone });
    const invitees = guests.map(({ phone, displayName }) => ({ phone, label: displayName }));
    if (invitees.length > 0)
      await this.backend.callFunction('createInvites', { meetingId, invitees });
    return meetingId;
  }

  async changeIntent(meetingId: string, intent: 'share' | 'pause' | 'leave'): Promise<void> {
    await this.publisher.changeIntent(await this.backend.fetchMeeting(meetingId), intent);
  }

  reportPosition({ lat, lon, heading }: Waypoint): Promise<void> {
    const position = { lat, lon, accuracyM: 8, recordedAt: Date.now() };
    return this.publisher.publishPositions([
      heading === undefined ? position : { ...position, heading },
    ]);
  }

  closeClients(): Promise<void> {
    return deleteApp(this.clients.auth.app);
  }
}
