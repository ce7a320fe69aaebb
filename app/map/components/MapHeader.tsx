import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getMeetingName, isMeetingOpen, type Meeting } from '../../../domain/meeting';
import { AppText } from '../../components/AppText';
import { MapButton } from '../../components/Button';
import { Fill, Row } from '../../components/layout';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useFormatter } from '../../locale/FormatterContext';
import { joinDetails } from '../../locale/phrases';
import { useStackNavigation } from '../../navigation/routes';
import { MAP_BUTTON_SIZE, SCREEN_MARGIN } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { createPersonItems, isManageable, useGuestMenu } from '../hooks/useGuestMenu';
import type { MeetingActions } from '../hooks/useMeetingActions';
import type { ParticipantRow } from '../participantRows';

/** The pill floats over the map, which larger text would cover. */
const MAX_PILL_FONT_SCALE = 1.3;

interface MapHeaderProps {
  meeting: Meeting;
  rows: ParticipantRow[];
  actions: MeetingActions;
  canManage: boolean;
  now: number;
  onHeightChange: (height: number) => void;
}

export function MapHeader(props: MapHeaderProps): ReactNode {
  const { meeting, rows, actions, canManage, now, onHeightChange } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const { showMenu } = useOverlays();
  const { formatMoment } = useFormatter();
  const showGuestMenu = useGuestMenu();
  const title = getMeetingName(meeting);

  function showMeetingMenu(): void {
    const guestItems = createPersonItems(rows.filter(isManageable), showGuestMenu);
    const manageGuests: MenuItem = {
      icon: 'people',
      label: 'Manage guests',
      onPress: () => showMenu({ title: 'Guests', items: guestItems }),
    };
    const organizerItems = [
      actions.invite,
      guestItems.length > 0 && manageGuests,
      actions.edit,
      ...(meeting.status === 'active' ? [actions.end] : [actions.start, actions.cancel]),
    ];
    showMenu({ title, items: [...(canManage ? organizerItems : []), actions.leave] });
  }

  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: insets.top + 10 }]}
    >
      <Row gap={10}>
        <MapButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
        <Fill style={styles.pill}>
          <AppText
            role="heading"
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
            isCentered
          >
            {title}
          </AppText>
          <AppText
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
            isCentered
          >
            {joinDetails(formatMoment(meeting.startAt, now), meeting.title && meeting.place.name)}
          </AppText>
        </Fill>
        {isMeetingOpen(meeting, now) && (
          <MapButton label="Meeting options" icon="ellipsis-horizontal" onPress={showMeetingMenu} />
        )}
      </Row>
      <OfflineBanner />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingHorizontal: SCREEN_MARGIN, gap: 8, pointerEvents: 'box-none' },
  pill: {
    minHeight: MAP_BUTTON_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
