import type { Friend } from './friends';
import { pickCoordinates } from '../../domain/geo';
import { isMeetingActive } from '../../domain/meeting';
import type { Place } from '../../domain/place';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { getEtas } from '../../functions/src/shared/collections';
import { readDocument } from '../../functions/src/shared/database';
import { offsetCoordinates } from '../simulation/offsetCoordinates';
import { getWaypoints, type Waypoint } from '../simulation/routeTravel';
import type { SimulatedPhone } from '../simulation/SimulatedPhone';

export interface DemoFriend extends Pick<Friend, 'mode' | 'originOffset'> {
  phone: SimulatedPhone;
}

interface Trip {
  phone: SimulatedPhone;
  /** The first one is the current position; the last one is kept after arrival. */
  waypoints: Waypoint[];
}

/** An active meeting to which simulated friends travel along the routes that the server finds. */
export class LiveDemo {
  private meetingId?: string;
  private trips: Trip[] = [];

  constructor(
    private readonly signInOrganizer: () => Promise<SimulatedPhone>,
    private readonly friends: DemoFriend[],
    private readonly place: Place,
  ) {}

  /** Moves everyone by one second of travel. */
  advanceTrips(): void {
    for (const { phone, waypoints } of this.trips) {
      const waypoint = waypoints.length > 1 ? waypoints.shift() : waypoints[0];
      if (waypoint) void phone.reportPosition(waypoint);
    }
  }

  /** Returns the id of a meeting whose friends are on their way, starting a new one if needed. */
  async ensureMeeting(shouldRestart: boolean): Promise<string> {
    // Signing in each time works even after the organizer's account was deleted in the app.
    const organizer = await this.signInOrganizer();
    const meeting =
      this.meetingId &&
      (await organizer.backend.fetchMeeting(this.meetingId).catch(() => undefined));
    const isActive = meeting && isMeetingActive(meeting, Date.now());
    const isEveryoneTraveling = this.trips.every(({ waypoints }) => waypoints.length > 1);
    if (isActive && isEveryoneTraveling && !shouldRestart) return meeting.id;

    if (isActive) await organizer.backend.callFunction('endMeeting', { meetingId: meeting.id });
    const startAt = Date.now() + 12 * MINUTE_MS;
    const details = {
      title: 'Coffee catch-up',
      place: this.place,
      startAt,
      endAt: startAt + 3 * HOUR_MS,
    };
    const meetingId = await organizer.organizeMeeting(
      details,
      this.friends.map(({ phone }) => phone.login),
    );
    this.meetingId = meetingId;
    this.trips = [];
    for (const friend of this.friends) this.trips.push(await this.startTrip(meetingId, friend));
    return meetingId;
  }

  private async startTrip(
    meetingId: string,
    { phone, mode, originOffset }: DemoFriend,
  ): Promise<Trip> {
    const origin = offsetCoordinates(this.place, originOffset);
    await phone.backend.callFunction('joinMeeting', { meetingId });
    await phone.backend.callFunction('setTravelMode', { meetingId, mode });
    await phone.changeIntent(meetingId, 'share');
    await phone.reportPosition(origin);
    const eta = await readDocument(getEtas(meetingId).doc(phone.userId));
    return { phone, waypoints: eta ? getWaypoints(eta, pickCoordinates(this.place)) : [origin] };
  }
}
