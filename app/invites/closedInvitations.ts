import { RefusalError, type RefusalReason } from '../../domain/errors';
import type { Invitation } from '../../domain/invite';
import type { EmptyStateProps } from '../components/EmptyState';
import { getReasonText } from '../errors/getErrorText';

const CLOSED_STATES: Partial<Record<Invitation['status'] | RefusalReason, EmptyStateProps>> = {
  'invite-expired': {
    icon: 'hourglass',
    title: 'This invitation has expired',
    message: getReasonText('invite-expired'),
  },
  'invite-cancelled': {
    icon: 'close-circle',
    title: 'This meeting was cancelled',
    message: getReasonText('invite-cancelled'),
  },
  full: {
    icon: 'people',
    title: 'This meeting is full',
    message: `${getReasonText('meeting-full')} You can join if someone leaves.`,
  },
  'invite-removed': {
    icon: 'person-remove',
    title: 'You’re no longer invited',
    message: getReasonText('invite-removed'),
  },
  'invite-other-number': {
    icon: 'call',
    title: 'This was sent to another number',
    message: `${getReasonText('invite-other-number')} Ask the organizer to invite yours.`,
  },
  'invite-unknown': {
    icon: 'unlink',
    title: 'Invitation not found',
    message: getReasonText('invite-unknown'),
  },
};

/** What the landing shows when there is nothing to join. */
export function getClosedState(
  invitation: Invitation | undefined,
  error: Error | null,
): EmptyStateProps | undefined {
  const refusalState = error instanceof RefusalError ? CLOSED_STATES[error.reason] : undefined;
  return refusalState ?? (invitation && CLOSED_STATES[invitation.status]);
}
