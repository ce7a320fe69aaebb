import { createUser, USER_ID } from './fixtures';
import type { Backend, DocumentByQuery, QueryName, QueryObserver } from '../../app/backend/backend';
import type { CallableInput, CallableName, CallableOutput } from '../../domain/callables';
import { RefusalError, type RefusalReason } from '../../domain/errors';
import type { LocationFix } from '../../domain/fix';
import { pickCoordinates } from '../../domain/geo';
import type { GroupInput } from '../../domain/group';
import { isMeetingActive, isMeetingOpen, type Meeting } from '../../domain/meeting';
import type { Profile } from '../../domain/user';

type Documents = { [Name in QueryName]: DocumentByQuery[Name][] };
type Handlers = { [Name in CallableName]?: (input: CallableInput<Name>) => CallableOutput<Name> };
type Subscription = { name: QueryName; observer: QueryObserver<never> };

export function throwRefusal(reason: RefusalReason, retryAfterMs?: number): never {
  throw new RefusalError(reason, reason, retryAfterMs);
}

/** An in-memory backend that models the server's sharing rules and an unreliable network. */
export class FakeBackend implements Backend {
  userId: string | undefined = USER_ID;
  /** `stalled` requests hang and may take effect later; `lossy` ones take effect and then fail. */
  network: 'online' | 'offline' | 'stalled' | 'lossy' = 'online';
  clockOffsetMs = 0;
  documents: Documents = {
    user: [createUser()],
    meetings: [],
    groups: [],
    participants: [],
    invites: [],
    fixes: [],
    etas: [],
  };
  /** The requests that reached the server, in order. */
  requests: { name: string; input: unknown }[] = [];
  stalledRequests: (() => unknown)[] = [];
  /** Every fix that the app tried to send, regardless of the result. */
  attemptedFixes: LocationFix[] = [];
  storedFixes: LocationFix[] = [];
  subscriptions = new Set<Subscription>();

  handlers: Handlers = {
    getServerTime: () => ({ now: this.now }),
    setSharing: ({ meetingId, shareId, changedAt }) => {
      const { [USER_ID]: _previousId, ...otherShareIds } =
        this.getOpenMeeting(meetingId).shareIdByUserId;
      if (changedAt <= (this.changedAtByMeetingId.get(meetingId) ?? 0)) return;
      this.changedAtByMeetingId.set(meetingId, changedAt);
      this.updateMeeting(meetingId, {
        shareIdByUserId: shareId ? { ...otherShareIds, [USER_ID]: shareId } : otherShareIds,
      });
    },
    leaveMeeting: ({ meetingId }) =>
      this.setDocuments({ meetings: this.documents.meetings.filter(({ id }) => id !== meetingId) }),
    computeEta: ({ meetingId }) => {
      const { place, expiresAt } = this.getOpenMeeting(meetingId);
      return { destination: pickCoordinates(place), expiresAt };
    },
  };

  private isListening = true;
  private userListener?: (userId: string | undefined) => void;
  private changedAtByMeetingId = new Map<string, number>();

  get now() {
    return Date.now() + this.clockOffsetMs;
  }

  setDocuments(changes: Partial<Documents>) {
    Object.assign(this.documents, changes);
    for (const subscription of this.subscriptions) {
      if (subscription.name in changes) this.deliverDocuments(subscription);
    }
  }

  updateMeeting(meetingId: string, changes: Partial<Meeting>) {
    this.setDocuments({
      meetings: this.documents.meetings.map((meeting) =>
        meeting.id === meetingId ? { ...meeting, ...changes } : meeting,
      ),
    });
  }

  endMeeting(meetingId: string) {
    this.updateMeeting(meetingId, { status: 'ended', expiresAt: this.now, shareIdByUserId: {} });
  }

  reconnectNetwork() {
    this.network = 'online';
    this.setDocuments(this.documents);
  }

  getInputs(requestName: string) {
    return this.requests.filter(({ name }) => name === requestName).map(({ input }) => input);
  }

  restoreUserId = async () => this.userId;

  subscribeToUserId = (listener: (userId: string | undefined) => void) => {
    this.userListener = listener;
    listener(this.userId);
    return () => undefined;
  };

  signIn = (customToken: string) =>
    this.sendRequest('signIn', customToken, () => this.setUserId(USER_ID));

  signOut = async () => this.setUserId(undefined);

  callFunction: Backend['callFunction'] = (name, input) =>
    this.sendRequest(name, input, () => this.handlers[name]?.(input) as never);

  subscribeToQuery: Backend['subscribeToQuery'] = (name, _scopeId, observer) => {
    const subscription = { name, observer };
    this.subscriptions.add(subscription);
    this.deliverDocuments(subscription);
    return () => this.subscriptions.delete(subscription);
  };

  setListening = async (isListening: boolean) => {
    this.isListening = isListening;
    this.setDocuments(this.documents);
  };

  fetchMeeting = (meetingId: string) =>
    this.sendRequest(
      'fetchMeeting',
      meetingId,
      () => this.findMeeting(meetingId) ?? throwRefusal('access-denied'),
    );

  fetchOpenMeetings = (now: number) =>
    this.sendRequest('fetchOpenMeetings', now, () =>
      this.documents.meetings.filter((meeting) => isMeetingOpen(meeting, now)),
    );

  writeFix = (fix: LocationFix) => {
    this.attemptedFixes.push(fix);
    return this.sendRequest('writeFix', fix, () => {
      const meeting = this.findMeeting(fix.meetingId);
      const isShared =
        meeting?.shareIdByUserId[USER_ID] === fix.shareId && isMeetingActive(meeting, this.now);
      if (!isShared || fix.recordedAt > this.now + 30_000) throwRefusal('access-denied');
      const storedFix = this.storedFixes.findLast(({ meetingId }) => meetingId === fix.meetingId);
      if (storedFix && fix.recordedAt < storedFix.recordedAt) throwRefusal('access-denied');
      this.storedFixes.push(fix);
    });
  };

  updateProfile = (profile: Profile) =>
    this.sendRequest('updateProfile', profile, () =>
      this.setDocuments({ user: [createUser(profile)] }),
    );

  saveGroup = (id: string, group: GroupInput) =>
    this.sendRequest('saveGroup', group, () =>
      this.setDocuments({ groups: [{ ...group, id, ownerId: USER_ID, updatedAt: this.now }] }),
    );

  deleteGroup = (id: string) =>
    this.sendRequest('deleteGroup', id, () => this.setDocuments({ groups: [] }));

  private setUserId(userId: string | undefined) {
    this.userId = userId;
    this.userListener?.(userId);
  }

  private findMeeting(meetingId: string) {
    return this.documents.meetings.find(({ id }) => id === meetingId);
  }

  private getOpenMeeting(meetingId: string) {
    const meeting = this.findMeeting(meetingId) ?? throwRefusal('not-joined');
    return isMeetingOpen(meeting, this.now) ? meeting : throwRefusal('meeting-closed');
  }

  private deliverDocuments({ name, observer }: Subscription) {
    if (this.isListening && this.network === 'online')
      observer.onDocuments([...this.documents[name]] as never[]);
  }

  private async sendRequest<Result>(
    name: string,
    input: unknown,
    getResult: () => Result,
  ): Promise<Result> {
    if (this.network === 'offline') throwRefusal('unreachable');
    if (this.network === 'stalled') return new Promise(() => this.stalledRequests.push(getResult));
    this.requests.push({ name, input });
    const result = getResult();
    return this.network === 'lossy' ? throwRefusal('unreachable') : result;
  }
}
