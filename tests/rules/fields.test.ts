import { createFixData, createGroupData, getFirestoreAs, isAllowed } from './environment';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_FIX_ACCURACY_M,
  MAX_GROUP_MEMBER_COUNT,
  MAX_GROUP_NAME_LENGTH,
  MAX_LABEL_LENGTH,
} from '../../domain/limits';
import { createPhoneNumbers } from '../support/fixtures';

describe('a fix', () => {
  function canWriteFix(fields: object) {
    return isAllowed(
      getFirestoreAs('joined').doc('meetings/m/fixes/joined').set(createFixData('joined', fields)),
    );
  }

  test.each([
    [{ heading: 359.9 }, true],
    [{ heading: -1 }, false],
    [{ accuracyM: MAX_FIX_ACCURACY_M }, true],
    [{ accuracyM: MAX_FIX_ACCURACY_M + 0.1 }, false],
    [{ lat: 90, lon: -180 }, true],
    [{ lat: 90.1 }, false],
    [{ lon: -180.1 }, false],
    [{ lat: NaN }, false],
    [{ lat: '1' }, false],
    [{ userId: 'organizer' }, false],
    [{ meetingId: 'other' }, false],
    [{ shareId: 'previous-share' }, false],
    [{ shareId: 'share-organizer' }, false],
    [{ recordedAt: 9e12 }, false],
    [{ arrived: true }, false],
  ])('with %p is allowed: %s', async (fields, expected) => {
    expect(await canWriteFix(fields)).toBe(expected);
  });

  test.each([
    ['20 s in the future', 20_000, true],
    ['a minute in the future', 60_000, false],
    ['before the stored fix', -120_000, false],
  ])('recorded %s', async (_description, offsetMs, expected) => {
    expect(await canWriteFix({ recordedAt: new Date(Date.now() + offsetMs) })).toBe(expected);
  });
});

test.each([
  [{ displayName: 'é'.repeat(MAX_DISPLAY_NAME_LENGTH) }, true],
  [{ displayName: '🎉'.repeat(MAX_DISPLAY_NAME_LENGTH / 2) }, true],
  [{ displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) }, false],
  [{ displayName: ' ' }, false],
  [{ displayName: 'two\nlines' }, false],
  [{ displayName: 7 }, false],
  [{ avatarColor: '#00796B' }, true],
  [{ avatarColor: 'url(x)' }, false],
  [{ phone: '+12025550199' }, false],
  [{ pushToken: 'stolen' }, false],
  [{ invitedMeetingIds: ['m'] }, false],
  [{ role: 'admin' }, false],
  [{ isPaid: true }, false],
])('a profile update %j is allowed: %s', async (fields, expected) => {
  expect(await isAllowed(getFirestoreAs('joined').doc('users/joined').update(fields))).toBe(
    expected,
  );
});

describe('a group', () => {
  function createMembers(count: number) {
    return createPhoneNumbers(count).map((phone) => ({
      phone,
      label: 'é'.repeat(MAX_LABEL_LENGTH),
    }));
  }
  const phone = '+12025550143';

  describe.each(['groups/g', 'groups/new'])('at %s', (path) => {
    test.each([
      ['20 members', { members: createMembers(MAX_GROUP_MEMBER_COUNT) }, true],
      ['21 members', { members: createMembers(MAX_GROUP_MEMBER_COUNT + 1) }, false],
      ['no members', { members: [] }, false],
      ['an empty label', { members: [{ phone, label: '' }] }, true],
      [
        'an overlong label',
        { members: [{ phone, label: 'x'.repeat(MAX_LABEL_LENGTH + 1) }] },
        false,
      ],
      [
        'an invalid last number',
        { members: [...createMembers(19), { phone: '123', label: '' }] },
        false,
      ],
      ['an extra member field', { members: [{ phone, label: '', note: 'x' }] }, false],
      ['the longest name', { name: 'x'.repeat(MAX_GROUP_NAME_LENGTH) }, true],
      ['an overlong name', { name: 'x'.repeat(MAX_GROUP_NAME_LENGTH + 1) }, false],
      ['another owner', { ownerId: 'organizer' }, false],
      ['an extra field', { isShared: true }, false],
    ])('with %s', async (_description, fields, expected) => {
      expect(
        await isAllowed(getFirestoreAs('joined').doc(path).set(createGroupData('joined', fields))),
      ).toBe(expected);
    });
  });

  test('cannot be taken over by overwriting its owner', async () => {
    expect(
      await isAllowed(getFirestoreAs('stranger').doc('groups/g').set(createGroupData('stranger'))),
    ).toBe(false);
  });
});
