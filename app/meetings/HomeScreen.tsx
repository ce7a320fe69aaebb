import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { InvitationCard, MeetingCard } from './components/meetingCards';
import { getHomeSections, isInvitation } from './homeSections';
import { useMeetings } from './hooks/useMeetings';
import { hasRefusalReason } from '../../domain/errors';
import { useCurrentUser } from '../auth/UserContext';
import { useStatusTime } from '../backend/useNow';
import { Banner } from '../components/Banner';
import { SectionTitle } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { PendingState } from '../components/PendingState';
import { FloatingButtonSpacer, TabScreen } from '../components/Screen';
import { SCROLL_PROPS } from '../components/scrolling';
import { useIsOnline } from '../device/statusHooks';
import { getClosedState } from '../invites/closedInvitations';
import { useInvitationQueryOptions } from '../invites/useInvitationQueryOptions';
import { useStackNavigation } from '../navigation/routes';
import { SharingBar } from '../sharing/components/SharingBar';

export function HomeScreen(): ReactNode {
  const navigation = useStackNavigation();
  const now = useStatusTime();
  const isOnline = useIsOnline();
  const { documents: meetings, error, retryQuery } = useMeetings();
  const getQueryOptions = useInvitationQueryOptions();
  const invitationQueries = useQueries({
    queries: useCurrentUser().invitedMeetingIds.map((meetingId) => getQueryOptions({ meetingId })),
  });

  const invitations = invitationQueries.flatMap(({ data, error }) =>
    data && !getClosedState(data, error) ? [data] : [],
  );
  const failedQueries = invitationQueries.filter(
    (query) =>
      !query.data && (!isOnline || hasRefusalReason(query.error, 'unreachable', 'server-error')),
  );
  const isLoaded = meetings !== undefined && !invitationQueries.some((query) => query.isLoading);
  const sections = getHomeSections(meetings ?? [], invitations, now);
  const createAction = { label: 'Create', onPress: () => navigation.navigate('MeetingForm', {}) };

  return (
    <TabScreen title="Meetings" floatingAction={sections.length > 0 ? createAction : undefined}>
      <SectionList
        {...SCROLL_PROPS}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={(item) => (isInvitation(item) ? item.meetingId : item.id)}
        renderSectionHeader={({ section }) => <SectionTitle>{section.title}</SectionTitle>}
        renderItem={({ item }) =>
          isInvitation(item) ? (
            <InvitationCard invitation={item} now={now} />
          ) : (
            <MeetingCard meeting={item} now={now} />
          )
        }
        ListHeaderComponent={
          <View style={{ gap: SCROLL_PROPS.contentContainerStyle.gap }}>
            <SharingBar />
            {failedQueries.length > 0 && (
              <Banner
                icon="mail"
                tone="warning"
                message="An invitation couldn’t be loaded."
                action={{
                  label: 'Try again',
                  onPress: () => failedQueries.forEach((query) => void query.refetch()),
                }}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              icon="map"
              title="No meetings yet"
              message="Pick a place, invite your people and see when everyone will get there."
              action={createAction}
            />
          ) : (
            <PendingState subject="your meetings" error={error} onRetry={retryQuery} />
          )
        }
        ListFooterComponent={FloatingButtonSpacer}
      />
    </TabScreen>
  );
}
