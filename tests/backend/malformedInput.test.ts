import fc from 'fast-check';

import { readInvite, setUpMeeting } from './support/scenarios';
import { callFunction, getRefusal } from './support/server';
import { createValidInputs } from './support/validInputs';
import { callableSchemas, type CallableName } from '../../domain/callables';
import { refusalReasonSchema } from '../../domain/errors';

const CLEAR_OUTCOMES = [undefined, ...refusalReasonSchema.exclude(['server-error']).options];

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

test.each(Object.keys(callableSchemas) as CallableName[])(
  '%s never answers malformed input with an internal error',
  async (name) => {
    const { organizer, invitee, meetingId } = await setUpMeeting();
    const { participantId } = await readInvite(meetingId, invitee.phone);
    const validInput = createValidInputs(meetingId, participantId)[name];

    await fc.assert(
      fc.asyncProperty(createMutations(validInput), async (input) => {
        expect(CLEAR_OUTCOMES).toContain(await getRefusal(callFunction(organizer, name, input)));
      }),
      { seed: 20_270_109, numRuns: 60 },
    );
  },
);
