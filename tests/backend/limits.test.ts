import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { getRateCounter } from '../../functions/src/limits/rateCounter';
import { CALL_LIMITS, SMS_LIMITS, type RateLimit } from '../../functions/src/limits/rateLimits';
import { createPhoneNumbers, PHONE } from '../support/fixtures';
import {
  createAccount,
  invitePhones,
  organizeMeeting,
  requestCode,
  setUpEmptyMeeting,
} from './support/scenarios';
import { callFunction, getRefusal, server } from './support/server';
import { createValidInputs } from './support/validInputs';

beforeEach(() => {
  server.now = Math.ceil(server.now / DAY_MS) * DAY_MS;
});

async function exhaustLimit(limit: RateLimit, subject: string) {
  const { reference, maxCount, expiresAt } = getRateCounter(server.context, limit, subject);
  await reference.set({ count: maxCount, expiresAt });
}

describe('requestCode', () => {
  test('the seventh code in an hour is refused with the time to wait', async () => {
    for (let index = 0; index < 6; index += 1) await requestCode(PHONE);
    server.now += 20 * MINUTE_MS;

    await expect(requestCode(PHONE)).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'rate-limited', retryAfterMs: 40 * MINUTE_MS },
    });
  });

  test('parallel requests cannot exceed the limit', async () => {
    for (let index = 0; index < 5; index += 1) await requestCode(PHONE);

    await Promise.allSettled(Array.from({ length: 20 }, () => requestCode(PHONE)));

    expect([5, 6]).toContain(server.smsMessages.length);
  });

  test('with two limits reached, the time to wait is the longer one', async () => {
    await exhaustLimit(SMS_LIMITS.hourlyCodesPerNumber, PHONE);
    await exhaustLimit(SMS_LIMITS.dailyCodesPerNumber, PHONE);

    await expect(requestCode(PHONE)).rejects.toMatchObject({ details: { retryAfterMs: DAY_MS } });
  });

  test('a refused request does not count toward the overall limit', async () => {
    server.context.settings.DAILY_CODE_LIMIT = 1;
    await exhaustLimit(SMS_LIMITS.hourlyCodesPerNumber, PHONE);
    await getRefusal(requestCode(PHONE));

    expect(await getRefusal(requestCode('+12025550144'))).toBeUndefined();
  });

  test.each([
    ['hourlyCodesPerNumber', undefined],
    ['dailyCodesPerNumber', 'rate-limited'],
  ] as const)('an hour after reaching %s the refusal is %s', async (limitName, reason) => {
    await exhaustLimit(SMS_LIMITS[limitName], PHONE);
    server.now += HOUR_MS;

    expect(await getRefusal(requestCode(PHONE))).toBe(reason);
  });

  test.each(['hourlyCodesPerAddress', 'dailyCodesPerAddress'] as const)(
    '%s ignores a forged first entry',
    async (limitName) => {
      await exhaustLimit(SMS_LIMITS[limitName], '203.0.113.7');

      const request = callFunction({ address: '198.51.100.1, 203.0.113.7' }, 'requestCode', {
        phone: PHONE,
      });

      expect(await getRefusal(request)).toBe('rate-limited');
    },
  );

  test('the overall daily limit spans all numbers', async () => {
    server.context.settings.DAILY_CODE_LIMIT = 2;
    for (const phone of createPhoneNumbers(2)) await requestCode(phone);

    expect(await getRefusal(requestCode(PHONE))).toBe('rate-limited');
  });

  test('reaching the overall daily limit is logged', async () => {
    server.context.settings.DAILY_CODE_LIMIT = 1;
    await requestCode(PHONE);

    await getRefusal(requestCode(PHONE));

    expect(server.logEntries).toEqual([expect.stringContaining('DAILY_CODE_LIMIT is reached')]);
  });

  test.each([
    ['+61491570006', undefined],
    [PHONE, 'phone-country-unsupported'],
  ])('with only AU allowed, %s has the refusal %s', async (phone, reason) => {
    server.context.settings.SMS_ALLOWED_COUNTRIES = ['AU'];

    expect(await getRefusal(requestCode(phone))).toBe(reason);
  });
});

test('the country allowlist applies to invitations', async () => {
  const { organizer, meetingId } = await setUpEmptyMeeting();
  server.context.settings.SMS_ALLOWED_COUNTRIES = ['AU'];

  expect(await getRefusal(invitePhones(organizer, meetingId, [PHONE]))).toBe(
    'phone-country-unsupported',
  );
});

test.each([
  ['invitationsPerPair', (organizerPhone: string) => `${organizerPhone} ${PHONE}`],
  ['invitationsPerOrganizer', (organizerPhone: string) => organizerPhone],
  ['invitationsPerNumber', () => PHONE],
] as const)('past %s, the SMS is withheld with the time to wait', async (limitName, getSubject) => {
  const { organizer, meetingId } = await setUpEmptyMeeting();
  await exhaustLimit(SMS_LIMITS[limitName], getSubject(organizer.phone));

  expect(await invitePhones(organizer, meetingId, [PHONE])).toMatchObject([
    { status: 'limited', retryAfterMs: DAY_MS },
  ]);
  expect(server.smsMessages).toEqual([]);
});

test('the overall invitation limit spans all organizers', async () => {
  server.context.settings.DAILY_INVITATION_LIMIT = 1;
  const [olga, abe] = [await createAccount('Olga'), await createAccount('Abe')];
  await invitePhones(olga, await organizeMeeting(olga), ['+12025550144']);

  const results = await invitePhones(abe, await organizeMeeting(abe), [PHONE]);

  expect(results).toMatchObject([{ status: 'limited' }]);
});

test('the 21st error report in an hour is refused with the time to wait', async () => {
  const user = await createAccount('Olga');
  const report = { message: 'crash' };
  for (let index = 0; index < 20; index += 1) await callFunction(user, 'reportError', report);

  await expect(callFunction(user, 'reportError', report)).rejects.toMatchObject({
    details: { reason: 'rate-limited', retryAfterMs: HOUR_MS },
  });
});

test.each([
  'createMeeting',
  'updateMeeting',
  'createInvites',
  'searchPlaces',
  'reverseGeocode',
  'computeEta',
  'estimateTravelTime',
  'setTravelMode',
] as const)('%s is refused past its limit', async (name) => {
  const { organizer, meetingId } = await setUpEmptyMeeting();
  await exhaustLimit(CALL_LIMITS[name]!, organizer.id);

  expect(
    await getRefusal(callFunction(organizer, name, createValidInputs(meetingId, 'unused')[name])),
  ).toBe('rate-limited');
});
