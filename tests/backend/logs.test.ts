import {
  createAccount,
  invitePhones,
  readInvite,
  requestCode,
  setUpEmptyMeeting,
} from './support/scenarios';
import { callFunction, getRefusal, server } from './support/server';
import { getErrorLogs } from '../../functions/src/shared/collections';
import { readDocuments } from '../../functions/src/shared/database';
import { PHONE } from '../support/fixtures';

test('a failed code SMS is logged without the code and the number', async () => {
  server.failingPhones = [PHONE];

  await getRefusal(requestCode(PHONE));

  expect(server.logEntries).toEqual([
    expect.stringMatching(/cannot send \[redacted\] is your Nearly code.* to \[redacted\]/),
  ]);
});

test('a failed invitation is logged without its token', async () => {
  const { organizer, meetingId } = await setUpEmptyMeeting();
  server.failingPhones = [PHONE];

  await invitePhones(organizer, meetingId, [PHONE]);

  expect(server.logEntries).toEqual([
    expect.not.stringContaining((await readInvite(meetingId, PHONE)).token),
  ]);
});

test('an unexpected error reaches neither the log nor the caller with its coordinates', async () => {
  server.context.getPlaceIndex = () => Promise.reject(new Error('no tile at -34.90567,-56.20469'));

  const request = callFunction(await createAccount('Olga'), 'searchPlaces', { q: 'cafe' });

  await expect(request).rejects.toThrow(/^searchPlaces failed$/);
  expect(server.logEntries).toEqual([expect.stringContaining('no tile at [redacted],[redacted]')]);
});

test('reportError stores a redacted report', async () => {
  await callFunction(await createAccount('Olga'), 'reportError', {
    message: `cannot invite ${PHONE}`,
    stack: 'at -34.90567',
  });

  expect(await readDocuments(getErrorLogs())).toMatchObject([
    { message: 'cannot invite [redacted]', stack: 'at [redacted]' },
  ]);
});
