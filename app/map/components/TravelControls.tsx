import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { travelModeSchema } from '../../../domain/eta';
import type { Meeting } from '../../../domain/meeting';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../ServicesContext';
import { useOwnSharing } from '../../sharing/hooks/useOwnSharing';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { useTravelModeChange } from '../hooks/useTravelModeChange';
import type { ParticipantRow } from '../participantRows';
import { TRAVEL_MODES } from '../travelModes';

/** On a narrower screen, the icons would make the labels wrap. */
const MIN_WIDTH_FOR_ICONS = 370;

interface TravelControlsProps {
  meeting: Meeting;
  ownRow: ParticipantRow;
}

export function TravelControls({ meeting, ownRow }: TravelControlsProps): ReactNode {
  const { travelMode, isPaused } = ownRow.participant;
  const styles = useStyles();
  const { links } = useServices().device;
  const { showMenu, showToast } = useOverlays();
  const { state, startSharing, pauseSharing } = useOwnSharing(meeting);
  const changeTravelMode = useTravelModeChange(meeting.id);
  const { fontScale, width } = useWindowDimensions();
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS;
  const isSharing = state === 'on' || state === 'other-device';
  const sharingIcon = isSharing ? 'pause' : 'play';
  const startLabel = isPaused ? 'Resume sharing' : 'Share location';

  function toggleSharing(): void {
    if (isSharing) pauseSharing();
    else startSharing();
    void selectionAsync();
  }

  function openDirections(): void {
    links
      .openDirections(meeting.place, travelMode)
      .catch(() => showToast('There’s no maps app on this phone.'));
  }

  function showModeMenu(): void {
    showMenu({
      title: 'How are you getting there?',
      items: travelModeSchema.options.map((mode) => ({
        icon: TRAVEL_MODES[mode].icon,
        label: TRAVEL_MODES[mode].label,
        isChecked: mode === travelMode,
        onPress: () => changeTravelMode(mode),
      })),
    });
  }

  return (
    <Row gap={8} isWrapping={fontScale > 1} style={styles.controls}>
      <Button
        label={isSharing ? 'Pause sharing' : startLabel}
        icon={hasIcons ? sharingIcon : undefined}
        variant="tinted"
        isCompact
        onPress={toggleSharing}
        style={[styles.button, styles.sharingButton]}
      />
      <Button
        label="Directions"
        icon={hasIcons ? 'navigate' : undefined}
        isCompact
        onPress={openDirections}
        style={styles.button}
      />
      <Touchable
        label={`Travel mode: ${TRAVEL_MODES[travelMode].label}`}
        onPress={showModeMenu}
        style={styles.modeButton}
      >
        <Icon name={TRAVEL_MODES[travelMode].icon} color="tintText" />
        <Icon name="chevron-down" size={11} color="tintText" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { alignItems: 'stretch', rowGap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 6 },
  sharingButton: { flexShrink: 1 },
  modeButton: {
    width: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.tint,
  },
}));
