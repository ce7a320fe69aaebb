import {
  createAccount,
  invitePhones,
  readParticipant,
  readUser,
  requestCode,
  setUpEmptyMeeting,
  signIn,
} from './support/scenarios';
import { callFunction, findDocumentPaths, getRefusal, server } from './support/server';
import { MINUTE_MS } from '../../domain/time';
import { PHONE } from '../support/fixtures';

function submitCode(code: string) {
  return getRefusal(callFunction(undefined, 'verifyCode', { phone: PHONE, code }));
}

function getWrongCode(code: string, offset = 1) {
  return String((Number(code) + offset) % 1e6).padStart(6, '0');
}

test('the first sign-in creates the user', async () => {
  expect(await readUser(await signIn(PHONE))).toMatchObject({ phone: PHONE });
});

test('another spelling of the number signs in to the same account', async () => {
  expect(await signIn('+1 (202) 555-0143')).toEqual(await signIn(PHONE));
});

test('neither the code nor the number is stored before sign-in', async () => {
  const code = await requestCode(PHONE);

  expect([
    ...(await findDocumentPaths(`"${code}"`)),
    ...(await findDocumentPaths('2025550143')),
  ]).toEqual([]);
});

test('a wrong code is refused', async () => {
  expect(await submitCode(getWrongCode(await requestCode(PHONE)))).toBe('code-incorrect');
});

test('a code typed with a space is accepted', async () => {
  const code = await requestCode(PHONE);

  expect(await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`)).toBeUndefined();
});

test.each([
  [10 * MINUTE_MS - 1, undefined],
  [10 * MINUTE_MS, 'code-expired'],
])('after %d ms the refusal is %s', async (elapsedMs, expected) => {
  const code = await requestCode(PHONE);
  server.now += elapsedMs;

  expect(await submitCode(code)).toBe(expected);
});

test.each([
  [4, undefined],
  [5, 'code-attempts-exceeded'],
])('after %d wrong guesses the refusal is %s', async (guessCount, expected) => {
  const code = await requestCode(PHONE);
  for (let index = 0; index < guessCount; index += 1) await submitCode(getWrongCode(code));

  expect(await submitCode(code)).toBe(expected);
});

test('only five of twelve parallel guesses are compared', async () => {
  const code = await requestCode(PHONE);

  const refusals = await Promise.all(
    Array.from({ length: 12 }, (_, index) => submitCode(getWrongCode(code, index + 1))),
  );

  expect(refusals.filter((refusal) => refusal === 'code-incorrect')).toHaveLength(5);
});

test('a code works once, also in parallel', async () => {
  const code = await requestCode(PHONE);

  const refusals = await Promise.all([submitCode(code), submitCode(code), submitCode(code)]);

  expect(refusals.sort()).toEqual(['code-expired', 'code-expired', undefined]);
});

test('requestCode responds the same with and without an account', async () => {
  const { phone } = await createAccount('Olga');

  const responses = [
    await callFunction(undefined, 'requestCode', { phone }),
    await callFunction(undefined, 'requestCode', { phone: PHONE }),
  ];

  expect(responses).toEqual([null, null]);
});

test('a premium-rate number gets no SMS', async () => {
  expect(await getRefusal(requestCode('+1 900 555 0143'))).toBe('phone-premium-rate');
  expect(server.smsMessages).toEqual([]);
});

test('a gateway failure is reported to the caller', async () => {
  server.failingPhones = [PHONE];

  expect(await getRefusal(requestCode(PHONE))).toBe('sms-failed');
});

test('the first sign-in links the invitations sent to the number', async () => {
  const { organizer, meetingId } = await setUpEmptyMeeting();
  await invitePhones(organizer, meetingId, [PHONE]);

  const user = await signIn(PHONE);

  expect(await readParticipant(meetingId, PHONE)).toMatchObject({
    userId: user.id,
    state: 'invited',
  });
  expect(await readUser(user)).toMatchObject({ invitedMeetingIds: [meetingId] });
});
