import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import {
  consumeRateLimit,
  RATE_LIMITS,
  type RateLimit,
} from '../../functions/src/limits/rateLimits';
import { createPhoneNumbers } from '../support/fixtures';
import { invitePhones, requestCode, setUpEmptyMeeting, sharePosition } from './support/scenarios';
import { callFunction, getRefusal, server } from './support/server';
import { createValidInputs } from './support/validInputs';

const PHONE = '+12025550143';

beforeEach(() => {
  server.now = Math.ceil(server.now / DAY_MS) * DAY_MS;
});

async function exhaustLimit(limit: RateLimit, subject: string) {
  await Promise.allSettled(
    Array.from({ length: limit.maxCount }, () => consumeRateLimit(server.context, limit, subject)),
  );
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
    await Promise.allSettled(Array.from({ length: 20 }, () => requestCode(PHONE)));

    expect(server.smsMessages.length).toBeLessThanOrEqual(6);
  });

  test.each([
    ['hourlyCodesPerNumber', undefined],
    ['dailyCodesPerNumber', 'rate-limited'],
  ] as const)('an hour after reaching %s the refusal is %s', async (limitName, reason) => {
    await exhaustLimit(RATE_LIMITS[limitName], PHONE);
    server.now += HOUR_MS;

    expect(await getRefusal(requestCode(PHONE))).toBe(reason);
  });

  test('the limit per client address ignores a forged first entry', async () => {
    await exhaustLimit(RATE_LIMITS.codesPerAddress, '203.0.113.7');

    const request = callFunction({ address: '198.51.100.1, 203.0.113.7' }, 'requestCode', {
      phone: PHONE,
    });

    expect(await getRefusal(request)).toBe('rate-limited');
  });

  test('the overall daily limit spans all numbers', async () => {
    server.context.settings.DAILY_CODE_LIMIT = 2;
    for (const phone of createPhoneNumbers(2)) await requestCode(phone);

    expect(await getRefusal(requestCode(PHONE))).toBe('rate-limited');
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
  ['invitationsPerPair', `olga ${PHONE}`],
  ['invitationsPerUser', 'olga'],
  ['invitationsPerNumber', PHONE],
] as const)('past %s, the SMS is withheld with the time to wait', async (limitName, subject) => {
  const { organizer, meetingId } = await setUpEmptyMeeting();
  await exhaustLimit(RATE_LIMITS[limitName], subject);

  expect(await invitePhones(organizer, meetingId, [PHONE])).toMatchObject([
    { status: 'limited', retryAfterMs: DAY_MS },
  ]);
  expect(server.smsMessages).toEqual([]);
});

test.each([
  ['createMeeting', 'createMeeting'],
  ['updateMeeting', 'updateMeeting'],
  ['createInvites', 'createInvites'],
  ['searchPlaces', 'search'],
  ['reverseGeocode', 'search'],
  ['computeEta', 'routing'],
  ['estimateTravelTime', 'routing'],
  ['setTravelMode', 'routing'],
  ['reportError', 'reportError'],
] as const)('%s is refused past the %s limit', async (name, limitName) => {
  const { organizer, meetingId } = await setUpEmptyMeeting();
  await sharePosition(organizer, meetingId);
  await exhaustLimit(RATE_LIMITS[limitName], organizer.id);

  expect(
    await getRefusal(callFunction(organizer, name, createValidInputs(meetingId, 'unused')[name])),
  ).toBe('rate-limited');
});
