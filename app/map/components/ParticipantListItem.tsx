import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isAttending } from '../../../domain/participant';
import { SECOND_MS } from '../../../domain/time';
import { useNow } from '../../backend/useNow';
import { AppText } from '../../components/AppText';
import { Avatar, getAvatarProps } from '../../components/Avatar';
import { Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../locale/FormatterContext';
import { formatAge, joinDetails, preventLineBreaks, STATUS_WORDS } from '../../locale/phrases';
import { createStylesHook } from '../../theme/ThemeContext';
import type { ParticipantRow } from '../participantRows';
import { getArrivalText, getDetailText } from '../rowText';
import { TRAVEL_MODES } from '../travelModes';

/** Has its own clock, so that the ticking age does not render the whole row. */
function FixAge({ recordedAt, isStale }: { recordedAt: number; isStale: boolean }): ReactNode {
  return preventLineBreaks(
    `${isStale ? 'last seen' : 'updated'} ${formatAge(useNow(SECOND_MS) - recordedAt)}`,
  );
}

interface ParticipantListItemProps {
  row: ParticipantRow;
  isFocused: boolean;
  onSelect?: (row: ParticipantRow) => void;
}

function ListItem({ row, isFocused, onSelect }: ParticipantListItemProps): ReactNode {
  const { participant, name, status, fix, hasArrived } = row;
  const styles = useStyles();
  const formatter = useFormatter();
  const arrival = getArrivalText(row, formatter);
  const detail = getDetailText(row, formatter);
  const avatar = getAvatarProps(participant);
  const isDimmed = !isAttending(participant);

  const content = (
    <Row style={[styles.row, isFocused && styles.focused]}>
      <Avatar name={avatar.name} color={isDimmed || row.isStale ? undefined : avatar.color} />
      <Fill>
        <Row gap={8}>
          <AppText
            variant="bodyStrong"
            color={isDimmed ? 'secondaryText' : 'text'}
            numberOfLines={1}
          >
            {name}
          </AppText>
          {!hasArrived && (
            <AppText
              variant="captionStrong"
              color={status === 'sharing' && !row.isStale ? 'tintText' : 'secondaryText'}
              style={styles.status}
            >
              {STATUS_WORDS[status]}
            </AppText>
          )}
        </Row>
        {(fix || detail !== '') && (
          <AppText variant="secondary" color={row.isSmsUnsent ? 'error' : 'secondaryText'}>
            {status === 'sharing' && (
              <>
                <Icon name={TRAVEL_MODES[participant.travelMode].icon} size={14} />{' '}
              </>
            )}
            {fix && detail !== '' ? `${detail} · ` : detail}
            {fix && <FixAge recordedAt={fix.recordedAt} isStale={row.isStale} />}
          </AppText>
        )}
      </Fill>
      {arrival && (
        <View style={styles.arrival}>
          <Row gap={4}>
            {hasArrived && <Icon name="checkmark-circle" size={17} color="success" />}
            <AppText variant="bodyStrong" color={arrival.titleColor}>
              {arrival.title}
            </AppText>
          </Row>
          <AppText variant="secondary" color={arrival.noteColor} style={styles.note}>
            {arrival.note}
          </AppText>
        </View>
      )}
    </Row>
  );

  const label = joinDetails(
    name,
    !hasArrived && STATUS_WORDS[status],
    arrival?.title,
    arrival?.note,
    detail,
  );
  return (
    <View role="listitem" accessible={!onSelect}>
      {onSelect ? (
        <Touchable label={label} onPress={() => onSelect(row)}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      <View style={styles.divider}>
        <Divider />
      </View>
    </View>
  );
}

/** Compared by value: an incoming fix rebuilds every row's data but changes only one. */
export const ParticipantListItem = memo(ListItem, isEqual);

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: 64, paddingHorizontal: 18, paddingVertical: 8 },
  focused: { backgroundColor: colors.highlight },
  status: { flexShrink: 0 },
  arrival: { maxWidth: '30%', alignItems: 'flex-end' },
  note: { textAlign: 'right' },
  divider: { marginHorizontal: 18 },
}));
