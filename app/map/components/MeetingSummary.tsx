import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isMeetingOpen, type Meeting } from '../../../domain/meeting';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useFormatter } from '../../locale/FormatterContext';
import { getHeadline } from '../headline';
import type { MeetingActions } from '../hooks/useMeetingActions';
import type { ParticipantRow } from '../participantRows';
import { CoverageBanner } from './CoverageBanner';
import { DepartureAdvice } from './DepartureAdvice';
import { SharingNotices } from './SharingNotices';
import { TravelControls } from './TravelControls';

interface MeetingSummaryProps {
  meeting: Meeting;
  rows: ParticipantRow[];
  actions: MeetingActions;
  now: number;
}

/** The top of the sheet: the answer first, then what the user can do about their own trip. */
export function MeetingSummary({ meeting, rows, actions, now }: MeetingSummaryProps): ReactNode {
  const { title, detail } = getHeadline(meeting, rows, useFormatter(), now);
  const ownRow = rows.find(({ isSelf }) => isSelf);
  if (!ownRow) return null;

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
      {isMeetingOpen(meeting, now) ? (
        <>
          <SharingNotices meeting={meeting} ownRow={ownRow} />
          <TravelControls meeting={meeting} ownRow={ownRow} />
          <DepartureAdvice meeting={meeting} ownRow={ownRow} now={now} />
          <CoverageBanner points={[meeting.place, ...rows.flatMap(({ fix }) => fix ?? [])]} />
        </>
      ) : (
        <Button {...actions.meetAgain} isCompact />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 18, paddingBottom: 6, gap: 10 },
  headline: { gap: 2, marginBottom: 2 },
});
