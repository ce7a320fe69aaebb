import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getClosedState } from './closedInvitations';
import { InvitationActions } from './components/InvitationActions';
import { InvitationDetails } from './components/InvitationDetails';
import { useInvitationQueryOptions } from './useInvitationQueryOptions';
import { MapButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PendingState } from '../components/PendingState';
import { FormScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';
import { MapStatusBar } from '../map/components/MapStatusBar';
import { PlacePreviewMap } from '../map/components/PlacePreviewMap';
import type { ScreenProps } from '../navigation/routes';
import { SCREEN_MARGIN, SHEET_RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeContext';

const MIN_MAP_HEIGHT = 120;

export function InviteLandingScreen({
  navigation,
  route,
}: ScreenProps<'InviteLanding'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const getQueryOptions = useInvitationQueryOptions();
  const { data: invitation, error, refetch } = useQuery(getQueryOptions(route.params));
  const closedState = getClosedState(invitation, error);

  if (closedState || !invitation) {
    const action = { label: 'Go to meetings', onPress: () => navigation.popTo('Tabs') };
    return (
      <FormScreen title="Invitation">
        <ScrollBody>
          {closedState ? (
            <EmptyState {...closedState} action={action} />
          ) : (
            <PendingState subject="your invitation" error={error} onRetry={refetch} />
          )}
        </ScrollBody>
      </FormScreen>
    );
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <MapStatusBar />
      <View style={[styles.map, { minHeight: insets.top + MIN_MAP_HEIGHT }]}>
        <PlacePreviewMap
          place={invitation.place}
          insets={{ top: insets.top, bottom: SHEET_RADIUS }}
        />
        <View style={[styles.closeButton, { top: insets.top + 10 }]}>
          <MapButton label="Close" icon="close" onPress={navigation.goBack} />
        </View>
      </View>
      <ScrollView tabIndex={0} style={styles.sheet} contentContainerStyle={styles.details}>
        <InvitationDetails invitation={invitation} />
      </ScrollView>
      <View style={styles.actions}>
        <InvitationActions invitation={invitation} onOutdated={() => void refetch()} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  map: { flex: 1, marginBottom: -SHEET_RADIUS },
  closeButton: { position: 'absolute', left: SCREEN_MARGIN },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  details: { padding: 20, paddingBottom: 4, gap: 10 },
  actions: { paddingHorizontal: 20, paddingVertical: 10, gap: 6 },
}));
