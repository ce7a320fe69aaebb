import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { PendingState } from '../../components/PendingState';
import type { ParticipantRowsResult } from '../hooks/useParticipantRows';
import type { ParticipantRow } from '../participantRows';
import { ParticipantListItem } from './ParticipantListItem';

interface ParticipantListProps extends ParticipantRowsResult {
  focusedId?: string;
  isSelectable: (row: ParticipantRow) => boolean;
  onSelect: (row: ParticipantRow) => void;
  inviteAction?: MenuItem;
}

export function ParticipantList(props: ParticipantListProps): ReactNode {
  const { rows, error, retryQuery, focusedId, isSelectable, onSelect, inviteAction } = props;

  // The rows are memoized, so they need a handler whose identity never changes.
  const latestOnSelect = useRef(onSelect);
  useLayoutEffect(() => {
    latestOnSelect.current = onSelect;
  });
  const selectRow = useCallback((row: ParticipantRow) => latestOnSelect.current(row), []);

  if (rows.length === 0) {
    return (
      <View style={styles.inset}>
        <PendingState subject="who’s coming" error={error} onRetry={retryQuery} />
      </View>
    );
  }
  return (
    <>
      {error && (
        <View style={styles.inset}>
          <Banner icon="sync" tone="warning" message="Live updates stopped. Reconnecting…" />
        </View>
      )}
      <View role="list" aria-label="People">
        {rows.map((row) => (
          <ParticipantListItem
            key={row.participant.id}
            row={row}
            isFocused={row.participant.id === focusedId}
            onSelect={isSelectable(row) ? selectRow : undefined}
          />
        ))}
      </View>
      {inviteAction && (
        <View style={styles.inset}>
          <ListRow {...inviteAction} title={inviteAction.label} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 18 } });
