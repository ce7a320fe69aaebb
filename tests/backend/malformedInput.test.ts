import fc from 'fast-check';

import { setUpMeeting } from './support/scenarios';
import { callFunction, getRefusal } from './support/server';
import { readValidInputs } from './support/validInputs';
import { callableSchemas, type CallableName } from '../../domain/callables';
import { refusalReasonSchema } from '../../domain/errors';
import type { User } from '../../domain/user';
import { getMeetings, getRateCounters, getUsers } from '../../functions/src/shared/collections';
import { deleteInPages } from '../../functions/src/shared/paging';

const EXPECTED_REASONS = refusalReasonSchema.exclude([
  'server-error',
  'account-deleted',
  'rate-limited',
]).options;
const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 60 };

const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    null,
    '',
    ' ',
    '..',
    'a/b',
    '__proto__',
    '__id__',
    'constructor',
    '\uD800',
    '\0',
    'x'.repeat(100_000),
  ),
  fc.constantFrom(-1, 0, 0.5, 1e308, Number.MAX_SAFE_INTEGER),
);

/** Replaces the value itself, or one field at any depth. */
function createMutations(validValue: unknown): fc.Arbitrary<unknown> {
  if (typeof validValue !== 'object' || validValue === null) return arbitraryValue;
  const fieldMutations = Object.entries(validValue).map(([key, fieldValue]) =>
    createMutations(fieldValue).map((value) =>
      Object.assign(Array.isArray(validValue) ? [] : {}, validValue, { [key]: value }),
    ),
  );
  return fc.oneof(arbitraryValue, ...fieldMutations);
}

/** Undoes whatever would keep a later run from reaching the handler's writes. */
async function resetCaller(user: User, createdMeetingId: string) {
  await Promise.all([
    getUsers().doc(user.id).set(user),
    getMeetings().doc(createdMeetingId).delete(),
    deleteInPages(getRateCounters()),
  ]);
}

test.each(Object.keys(callableSchemas) as CallableName[])(
  '%s refuses malformed input with a reason, and never fails internally',
  async (name) => {
    const scenario = await setUpMeeting();
    const validInputs = await readValidInputs(scenario);

    const property = fc.asyncProperty(createMutations(validInputs[name]), async (input) => {
      const reason = await getRefusal(callFunction(scenario.organizer, name, input));

      const isValid = callableSchemas[name].input.safeParse(input).success;
      expect(isValid ? [undefined, ...EXPECTED_REASONS] : EXPECTED_REASONS).toContain(reason);
      if (isValid) await resetCaller(scenario.organizer, validInputs.createMeeting.meetingId);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  },
);
