import type { z } from 'zod';

import type { CallableInput, CallableName, CallableOutput } from '../../domain/callables';
import { etaSchema, type Eta } from '../../domain/eta';
import { fixSchema, type LocationFix } from '../../domain/fix';
import { groupSchema, type Group, type GroupInput } from '../../domain/group';
import { inviteSchema, type Invite } from '../../domain/invite';
import { meetingSchema, type Meeting } from '../../domain/meeting';
import { participantSchema, type Participant } from '../../domain/participant';
import { userSchema, type Profile, type User } from '../../domain/user';
import type { Unsubscribe } from '../device/device';

/** The first three are scoped by a user id, the others by a meeting id. */
export interface DocumentByQuery {
  user: User;
  meetings: Meeting;
  groups: Group;
  participants: Participant;
  invites: Invite;
  fixes: LocationFix;
  etas: Eta;
}
export type QueryName = keyof DocumentByQuery;

export const DOCUMENT_SCHEMAS: { [Name in QueryName]: z.ZodType<DocumentByQuery[Name]> } = {
  user: userSchema,
  meetings: meetingSchema,
  groups: groupSchema,
  participants: participantSchema,
  invites: inviteSchema,
  fixes: fixSchema,
  etas: etaSchema,
};

export interface QueryObserver<Document> {
  /** Called only with results that the server confirmed. Unchanged documents keep identity. */
  onDocuments(documents: Document[]): void;
  /** The subscription has ended. */
  onError(error: Error): void;
}

/** Requests reject with a `RefusalError`. Writes are never queued or replayed. */
export interface Backend {
  restoreUserId(): Promise<string | undefined>;
  subscribeToUserId(listener: (userId: string | undefined) => void): Unsubscribe;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;

  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;

  subscribeToQuery<Name extends QueryName>(
    name: Name,
    scopeId: string,
    observer: QueryObserver<DocumentByQuery[Name]>,
  ): Unsubscribe;
  /** Suspends or resumes every subscription. */
  setListening(isListening: boolean): Promise<void>;

  fetchMeeting(meetingId: string): Promise<Meeting>;
  /** The user's meetings that expire after `now`. */
  fetchOpenMeetings(now: number): Promise<Meeting[]>;
  writeFix(fix: LocationFix): Promise<void>;
  updateProfile(profile: Profile): Promise<void>;
  saveGroup(groupId: string, group: GroupInput): Promise<void>;
  deleteGroup(groupId: string): Promise<void>;
}
