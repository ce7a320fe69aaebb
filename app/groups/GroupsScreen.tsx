import type { ReactNode } from 'react';

import { useGroups } from './useGroups';
import { EmptyState } from '../components/EmptyState';
import { PendingState } from '../components/PendingState';
import { FloatingButtonSpacer, TabScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';
import { SummaryCard } from '../components/SummaryCard';
import { formatPeopleCount } from '../locale/phrases';
import { useStackNavigation } from '../navigation/routes';
import { getLabelAvatar, getMemberShortName } from '../people/members';
import { SharingBar } from '../sharing/components/SharingBar';

export function GroupsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { documents: groups, error, retryQuery } = useGroups();
  const createAction = { label: 'New group', onPress: () => navigation.navigate('GroupEdit', {}) };

  return (
    <TabScreen title="Groups" floatingAction={groups?.length ? createAction : undefined}>
      <ScrollBody>
        <SharingBar />
        {!groups && <PendingState subject="your groups" error={error} onRetry={retryQuery} />}
        {groups?.length === 0 && (
          <EmptyState
            icon="people"
            title="Save people you meet often"
            message="Make a group once, then invite everyone with one tap."
            action={createAction}
          />
        )}
        {groups?.map((group) => (
          <SummaryCard
            key={group.id}
            icon="people"
            title={group.name}
            detail={group.members.map(getMemberShortName).join(', ')}
            footer={{
              people: group.members.map(({ label }) => getLabelAvatar(label)),
              text: formatPeopleCount(group.members.length),
            }}
            onPress={() => navigation.navigate('GroupEdit', { group })}
          />
        ))}
        <FloatingButtonSpacer />
      </ScrollBody>
    </TabScreen>
  );
}
