import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Invitation, InvitationPerson } from '../../../domain/invite';
import { getMeetingName } from '../../../domain/meeting';
import { formatMeetingStart, getOrganizerName } from '../../../domain/smsText';
import { useCurrentUser } from '../../auth/UserContext';
import { useStatusTime } from '../../backend/useNow';
import { AppText } from '../../components/AppText';
import { Avatar, getAvatarProps } from '../../components/Avatar';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../locale/FormatterContext';
import { getShortName, joinDetails, STATUS_WORDS } from '../../locale/phrases';
import { SharingWindowNote } from '../../meetings/components/SharingWindowNote';
import { PlaceRow } from '../../places/components/PlaceRow';

function getRank({ state, isSelf }: InvitationPerson): number {
  if (state === 'joined') return 0;
  return isSelf ? 1 : 2;
}

function PersonTile({ person }: { person: InvitationPerson }): ReactNode {
  const user = useCurrentUser();
  return (
    <View accessible style={styles.person}>
      <Avatar {...getAvatarProps(person.isSelf ? user : person)} size={44} />
      <AppText variant="secondaryStrong" numberOfLines={1}>
        {person.isSelf ? 'You' : getShortName(person)}
      </AppText>
      <AppText variant="caption">{STATUS_WORDS[person.state]}</AppText>
    </View>
  );
}

export function InvitationDetails({ invitation }: { invitation: Invitation }): ReactNode {
  const { place, startAt, endAt, participants } = invitation;
  const { formatDayAndTime, formatEnd, timeZone } = useFormatter();
  const now = useStatusTime();
  const organizer = participants.find(({ isOrganizer }) => isOrganizer);
  const startAtMeeting = formatMeetingStart(invitation);
  const isOtherTimeZone = startAtMeeting !== formatMeetingStart({ ...invitation, timeZone });

  return (
    <>
      <Row gap={10}>
        <Avatar {...getAvatarProps(organizer ?? {})} size={32} />
        <AppText color="secondaryText">
          <AppText variant="bodyStrong">{getOrganizerName(organizer?.displayName)}</AppText> invited
          you
        </AppText>
      </Row>
      <AppText role="heading" variant="display">
        {getMeetingName(invitation)}
      </AppText>
      <View>
        <PlaceRow place={place} />
        <ListRow
          icon="time"
          title={formatDayAndTime(startAt, now)}
          detail={joinDetails(
            endAt !== undefined && `Until ${formatEnd(endAt, startAt, now)}`,
            isOtherTimeZone && `Starts ${startAtMeeting} local time`,
          )}
        />
      </View>
      <ScrollView horizontal tabIndex={0} aria-label="People">
        {[...participants]
          .sort((first, second) => getRank(first) - getRank(second))
          .map((person) => (
            <PersonTile key={person.id} person={person} />
          ))}
      </ScrollView>
      <SharingWindowNote schedule={invitation} now={now} />
    </>
  );
}

const styles = StyleSheet.create({
  person: { minWidth: 64, paddingHorizontal: 5, alignItems: 'center', gap: 2, paddingBottom: 8 },
});
