import { z } from 'zod';

import { refuseWith } from './errors';
import { travelModeSchema } from './eta';
import { epochMsSchema, idSchema, makeOptional } from './fields';
import { coordinatesSchema } from './geo';
import { invitationSchema, inviteResultSchema } from './invite';
import {
  CODE_LENGTH,
  MAX_ERROR_MESSAGE_LENGTH,
  MAX_ERROR_STACK_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_QUERY_LENGTH,
} from './limits';
import { meetingInputSchema } from './meeting';
import { extractDigits, phoneSchema } from './phoneNumber';
import { placeSchema } from './place';
import { createTextSchema } from './text';

/** Above the participant limit, because duplicates merge before that limit applies. */
const MAX_INVITEE_ENTRY_COUNT = 100;

const noInputSchema = z.object({}).nullish();
const noOutputSchema = z.null().transform((): void => undefined);
const meetingIdSchema = z.object({ meetingId: idSchema });
const participantIdSchema = meetingIdSchema.extend({ participantId: idSchema });
const meetingCommand = { input: meetingIdSchema, output: noOutputSchema };

const codeSchema = z
  .string()
  .max(64, { abort: true })
  .overwrite(extractDigits)
  .length(CODE_LENGTH, refuseWith('code-incorrect'));

const inviteeSchema = z.object({
  phone: phoneSchema,
  label: makeOptional(createTextSchema(MAX_LABEL_LENGTH).transform((label) => label || undefined)),
});

export const callableSchemas = {
  requestCode: { input: z.object({ phone: phoneSchema }), output: noOutputSchema },
  verifyCode: {
    input: z.object({ phone: phoneSchema, code: codeSchema }),
    output: z.object({ customToken: z.string() }),
  },

  createMeeting: { input: meetingInputSchema, output: noOutputSchema },
  updateMeeting: { input: meetingInputSchema, output: noOutputSchema },
  startMeeting: meetingCommand,
  endMeeting: meetingCommand,
  cancelMeeting: meetingCommand,

  createInvites: {
    input: meetingIdSchema.extend({
      invitees: z
        .array(z.unknown())
        .min(1)
        .max(MAX_INVITEE_ENTRY_COUNT, refuseWith('meeting-full'))
        .pipe(z.array(inviteeSchema)),
    }),
    output: z.object({ results: z.array(inviteResultSchema) }),
  },
  getInvite: {
    input: z.union([z.object({ inviteToken: idSchema }), meetingIdSchema]),
    output: invitationSchema,
  },
  resendInvite: { input: participantIdSchema, output: noOutputSchema },

  joinMeeting: meetingCommand,
  declineInvite: meetingCommand,
  leaveMeeting: meetingCommand,
  removeParticipant: { input: participantIdSchema, output: noOutputSchema },

  setSharing: {
    input: meetingIdSchema.extend({ shareId: idSchema.nullable(), changedAt: epochMsSchema }),
    output: noOutputSchema,
  },
  setTravelMode: {
    input: meetingIdSchema.extend({ mode: travelModeSchema }),
    output: noOutputSchema,
  },
  computeEta: {
    input: meetingIdSchema,
    // A phone in the background has no listener; this is how it learns of edits.
    output: z.object({ destination: coordinatesSchema, expiresAt: z.number() }),
  },
  estimateTravelTime: {
    input: meetingIdSchema.extend(coordinatesSchema.shape),
    output: z.object({ etaSeconds: z.number(), distanceM: z.number(), mode: travelModeSchema }),
  },

  searchPlaces: {
    input: z.object({
      q: createTextSchema(MAX_QUERY_LENGTH, 'query-too-long'),
      lat: makeOptional(coordinatesSchema.shape.lat),
      lon: makeOptional(coordinatesSchema.shape.lon),
    }),
    output: z.object({ places: z.array(placeSchema) }),
  },
  reverseGeocode: { input: coordinatesSchema, output: z.object({ place: placeSchema }) },

  getServerTime: { input: noInputSchema, output: z.object({ now: z.number() }) },
  setPushToken: {
    input: z.object({
      pushToken: z
        .string()
        .regex(/^[\x21-\x7E]{1,1024}$/)
        .nullable(),
    }),
    output: noOutputSchema,
  },
  deleteAccount: { input: noInputSchema, output: noOutputSchema },
  reportError: {
    input: z.object({
      message: z.string().max(MAX_ERROR_MESSAGE_LENGTH),
      stack: makeOptional(z.string().max(MAX_ERROR_STACK_LENGTH)),
      platform: makeOptional(z.string().regex(/^[a-z]{1,16}$/)),
      appVersion: makeOptional(z.string().regex(/^[\w.-]{1,16}$/)),
    }),
    output: noOutputSchema,
  },
};

export type CallableName = keyof typeof callableSchemas;
/** The input after parsing. A client may send anything that parses to it. */
export type CallableInput<Name extends CallableName> = z.output<
  (typeof callableSchemas)[Name]['input']
>;
export type CallableOutput<Name extends CallableName> = z.output<
  (typeof callableSchemas)[Name]['output']
>;
