import type { ParticipantRow } from './participantRows';
import { orderRows } from './rowOrder';
import type { ParticipantStatus } from '../../domain/participant';
import { MINUTE_MS } from '../../domain/time';
import { createParticipant } from '../../tests/support/fixtures';

function createRow(id: string, status: ParticipantStatus, arrivalAt?: number) {
  const estimate = arrivalAt === undefined ? undefined : { arrivalAt, isCurrent: true };
  return { participant: createParticipant({ id }), status, estimate } as ParticipantRow;
}

function getOrderedIds(rows: ParticipantRow[], previousIds: string[] = []) {
  return orderRows(rows, previousIds).map(({ participant }) => participant.id);
}

test('rows are grouped by status, with declined people last', () => {
  const statuses = ['declined', 'invited', 'sharing', 'paused', 'arrived'] as const;

  expect(getOrderedIds(statuses.map((status) => createRow(status, status)))).toEqual([
    'arrived',
    'sharing',
    'paused',
    'invited',
    'declined',
  ]);
});

test('new rows are sorted by arrival time', () => {
  expect(
    getOrderedIds([
      createRow('a', 'sharing', 2),
      createRow('b', 'sharing'),
      createRow('c', 'sharing', 1),
    ]),
  ).toEqual(['c', 'a', 'b']);
});

test.each([
  [2 * MINUTE_MS, ['a', 'b']],
  [2 * MINUTE_MS + 1, ['b', 'a']],
])('when the second row leads by %d ms the order is %j', (leadMs, expectedIds) => {
  expect(
    getOrderedIds([createRow('a', 'sharing', leadMs), createRow('b', 'sharing', 0)], ['a', 'b']),
  ).toEqual(expectedIds);
});
