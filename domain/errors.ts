import { z } from 'zod';

export const refusalReasonSchema = z.enum([
  'invalid-input',
  'name-required',
  'name-too-long',
  'title-too-long',
  'query-too-long',
  'place-required',
  'phone-invalid',
  'phone-too-short',
  'phone-too-long',
  'phone-country-unknown',
  'phone-country-unsupported',
  'phone-premium-rate',
  'code-incorrect',
  'code-expired',
  'code-attempts-exceeded',
  'start-in-past',
  'start-too-late',
  'start-after-expiry',
  'end-before-start',
  'end-in-past',
  'group-empty',
  'group-full',
  'signed-out',
  'account-deleted',
  'not-joined',
  'already-joined',
  'not-organizer',
  'access-denied',
  'meeting-id-taken',
  'meeting-closed',
  'meeting-not-active',
  'meeting-already-active',
  'meeting-full',
  'participant-unknown',
  'invite-unknown',
  'invite-other-number',
  'invite-removed',
  'invite-expired',
  'invite-cancelled',
  'invite-answered',
  'not-sharing',
  'location-not-permitted',
  'position-unavailable',
  'route-unavailable',
  'sms-failed',
  'rate-limited',
  'server-error',
  'unreachable',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

/** The `details` of a callable's error response. */
export const refusalDetailsSchema = z.object({
  reason: refusalReasonSchema,
  retryAfterMs: z.number().nullish(),
});

/** An expected failure. `message` is for programmers; the app derives user text from `reason`. */
export class RefusalError extends Error {
  readonly reason: RefusalReason;
  readonly retryAfterMs?: number;

  constructor(reason: RefusalReason, message: string, retryAfterMs?: number) {
    super(message);
    this.name = 'RefusalError';
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasRefusalReason(error: unknown, ...reasons: RefusalReason[]): boolean {
  return error instanceof RefusalError && reasons.includes(error.reason);
}

/** Options for a zod check whose issue message is `reason`, so that form and server agree. */
export function refuseWith(reason: RefusalReason): { error: RefusalReason } {
  return { error: reason };
}

export function getIssueReason(issueMessage: string | undefined): RefusalReason {
  return refusalReasonSchema.catch('invalid-input').parse(issueMessage);
}

/** Parses `input`, or throws a `RefusalError` with the reason of the first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const parameterName = issue?.path.join('.') || 'input';
  throw new RefusalError(
    getIssueReason(issue?.message),
    `${parameterName} is invalid: ${issue?.message}`,
  );
}
