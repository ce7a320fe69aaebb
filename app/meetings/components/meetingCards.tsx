import type { ReactNode } from 'react';

import type { Invitation } from '../../../domain/invite';
import { getMeetingName, isMeetingOpen, type Meeting } from '../../../domain/meeting';
import { isAttending } from '../../../domain/participant';
import { getPlaceIconName } from '../../../domain/placeCategory';
import { useLiveQuery } from '../../backend/useLiveQuery';
import { getAvatarProps } from '../../components/Avatar';
import type { BadgeProps } from '../../components/Badge';
import { SummaryCard } from '../../components/SummaryCard';
import { useFormatter } from '../../locale/FormatterContext';
import { formatPeopleCount, joinDetails } from '../../locale/phrases';
import { useStackNavigation } from '../../navigation/routes';
import { useOwnSharing } from '../../sharing/hooks/useOwnSharing';

const LIVE_BADGE: BadgeProps = { label: 'Live', tone: 'success', icon: 'ellipse' };
const LEAVING_BADGE: BadgeProps = { label: 'Leaving…', tone: 'neutral' };

export function MeetingCard({ meeting, now }: { meeting: Meeting; now: number }): ReactNode {
  const navigation = useStackNavigation();
  const { formatDayAndTime } = useFormatter();
  const isLeaving = useOwnSharing(meeting).state === 'leaving';
  const isOpen = isMeetingOpen(meeting, now);
  const { documents } = useLiveQuery('participants', meeting.id, isOpen && !isLeaving);

  const attendees = (isOpen ? documents : undefined)
    ?.filter(isAttending)
    .sort((first, second) => first.invitedAt - second.invitedAt);
  const countText = formatPeopleCount((attendees ?? meeting.joinedUserIds).length);
  const liveBadge = meeting.status === 'active' ? LIVE_BADGE : undefined;
  const footer = {
    people: attendees?.map(getAvatarProps) ?? [],
    text: countText,
    badge: isLeaving ? LEAVING_BADGE : liveBadge,
  };

  return (
    <SummaryCard
      icon={getPlaceIconName(meeting.place.category)}
      title={getMeetingName(meeting)}
      detail={joinDetails(
        meeting.status === 'cancelled' && 'Cancelled',
        meeting.title && meeting.place.name,
        formatDayAndTime(meeting.startAt, now),
        !isOpen && countText,
      )}
      footer={isOpen ? footer : undefined}
      onPress={() => navigation.navigate('MeetingMap', { meetingId: meeting.id })}
    />
  );
}

export function InvitationCard(props: { invitation: Invitation; now: number }): ReactNode {
  const { meetingId, title, place, startAt, participants } = props.invitation;
  const navigation = useStackNavigation();
  const { formatDayAndTime } = useFormatter();
  return (
    <SummaryCard
      icon={getPlaceIconName(place.category)}
      title={getMeetingName(props.invitation)}
      detail={joinDetails(title && place.name, formatDayAndTime(startAt, props.now))}
      footer={{
        people: participants.map(getAvatarProps),
        text: formatPeopleCount(participants.length),
        badge: { label: 'You’re invited', tone: 'info' },
      }}
      onPress={() => navigation.navigate('InviteLanding', { meetingId })}
    />
  );
}
