import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { pickCoordinates } from '../../../domain/geo';
import { isMeetingOpen, type Meeting } from '../../../domain/meeting';
import { useCurrentUser } from '../../auth/UserContext';
import { useStatusTime } from '../../backend/useNow';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { Fill } from '../../components/layout';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useIsForeground } from '../../device/statusHooks';
import { useServices } from '../../ServicesContext';
import { useBackgroundPrompt } from '../../sharing/hooks/useBackgroundPrompt';
import { usePermissionPrompts } from '../../sharing/hooks/usePermissionPrompts';
import { useArrivalHaptic } from '../hooks/useArrivalHaptic';
import { createPersonItems, isManageable, useGuestMenu } from '../hooks/useGuestMenu';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMeetingActions } from '../hooks/useMeetingActions';
import { useOwnPosition } from '../hooks/useOwnPosition';
import { useParticipantRows } from '../hooks/useParticipantRows';
import { usePurgedFixes } from '../hooks/usePurgedFixes';
import { createMarkers, createPin, getFitTargets } from '../mapContent';
import type { ParticipantRow } from '../participantRows';
import { MapHeader } from './MapHeader';
import { MapSheet, useMapSheet } from './MapSheet';
import { MapStatusBar } from './MapStatusBar';
import { MapView } from './MapView';
import { MeetingSummary } from './MeetingSummary';
import { ParticipantList } from './ParticipantList';

/** Leaves the map credit visible below "Fit all". */
const FIT_BUTTON_MARGIN = 20;
const FIT_BUTTON_CLEARANCE = 56;

export function MeetingMap({ meeting }: { meeting: Meeting }): ReactNode {
  const { region } = useServices();
  const { showMenu } = useOverlays();
  const showGuestMenu = useGuestMenu();
  const now = useStatusTime();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isOpen = isMeetingOpen(meeting, now);
  const canManage = useCurrentUser().id === meeting.organizerId && isOpen;

  const rowsResult = useParticipantRows(meeting, isVisible, now);
  const { rows, invites } = rowsResult;
  const purgedFixes = usePurgedFixes(meeting.id);
  const hasOwnFix = rows.some(({ isSelf, fix }) => isSelf && fix);
  const ownPosition = useOwnPosition(isOpen && isVisible && !hasOwnFix);
  const markers = createMarkers(rows, { purgedFixes, ownPosition }, now);

  const actions = useMeetingActions(meeting, invites, now);
  const { focusedMarker, isHeld, revision, holdCamera, focusMarker } = useMapCamera(markers);
  const [headerHeight, setHeaderHeight] = useState(0);
  const sheet = useMapSheet();
  const polyline = rows.find((row) => row.participant.id === focusedMarker?.id)?.eta?.routePolyline;
  const cameraTargets = focusedMarker
    ? [meeting.place, focusedMarker].map(pickCoordinates)
    : getFitTargets(meeting.place, markers, region);

  usePermissionPrompts(meeting.id, isOpen);
  useBackgroundPrompt();
  useArrivalHaptic(meeting.id, isVisible);

  function selectRow(row: ParticipantRow): void {
    const { id } = row.participant;
    if (markers.some((marker) => marker.id === id)) {
      focusMarker(id === focusedMarker?.id ? undefined : id);
      sheet.revealMap();
    } else {
      showGuestMenu(row);
    }
  }

  function selectMarkers(markerIds: string[]): void {
    const pressedRows = rows.filter(({ participant }) => markerIds.includes(participant.id));
    if (pressedRows.length > 1) {
      showMenu({ title: 'People here', items: createPersonItems(pressedRows, selectRow) });
    } else if (pressedRows[0]) {
      selectRow(pressedRows[0]);
    } else if (focusedMarker && !isHeld) {
      focusMarker();
    }
  }

  return (
    <Fill style={styles.screen}>
      <MapStatusBar />
      <MapView
        pin={createPin(meeting.place)}
        markers={markers}
        focusedMarkerId={focusedMarker?.id}
        route={polyline ? { polyline, color: focusedMarker?.color } : undefined}
        insets={{ top: headerHeight, bottom: sheet.coveredHeight }}
        cameraClearance={focusedMarker ? FIT_BUTTON_CLEARANCE : 0}
        cameraTargets={isHeld ? [] : cameraTargets}
        cameraRevision={revision}
        onGesture={holdCamera}
        onPress={selectMarkers}
      />
      <MapHeader
        meeting={meeting}
        rows={rows}
        actions={actions}
        canManage={canManage}
        now={now}
        onHeightChange={setHeaderHeight}
      />
      {(isHeld || focusedMarker) && (
        <Button
          label="Fit all"
          icon="scan"
          isCompact
          onPress={focusMarker}
          style={[styles.fitButton, { bottom: sheet.coveredHeight + FIT_BUTTON_MARGIN }]}
        />
      )}
      {/* The map page starts, and receives each fix, without waiting for the list to render. */}
      <Deferred>
        <MapSheet {...sheet.sheetProps}>
          <MeetingSummary meeting={meeting} rows={rows} actions={actions} now={now} />
          <ParticipantList
            {...rowsResult}
            focusedId={focusedMarker?.id}
            isSelectable={(row) =>
              markers.some(({ id }) => id === row.participant.id) ||
              (canManage && isManageable(row))
            }
            onSelect={selectRow}
            inviteAction={canManage ? actions.invite : undefined}
          />
        </MapSheet>
      </Deferred>
    </Fill>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  fitButton: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 18,
    borderRadius: 999,
  },
});
