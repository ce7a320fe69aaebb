import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { formatPhoneNumber } from '../../domain/phoneNumber';
import { useCurrentUser } from '../auth/UserContext';
import { AppText } from '../components/AppText';
import { Avatar, getAvatarProps } from '../components/Avatar';
import { ListCard, SectionTitle } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { AppearanceChoice } from './components/AppearanceChoice';
import { useOverlays } from '../components/overlays/OverlayContext';
import { TabScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';
import { useStackNavigation } from '../navigation/routes';
import { useServices } from '../ServicesContext';
import { PermissionsCard } from './components/PermissionsCard';
import { SharingBar } from '../sharing/components/SharingBar';

export function SettingsScreen(): ReactNode {
  const { session } = useServices();
  const { navigate } = useStackNavigation();
  const { showConfirmation, showToast } = useOverlays();
  const user = useCurrentUser();

  function confirmSignOut(): void {
    showConfirmation({
      icon: 'log-out',
      title: 'Sign out?',
      message: 'This phone stops sharing your location right away.',
      confirmLabel: 'Sign out',
      onConfirm: () => session.signOut(),
    });
  }

  function confirmDeletion(): void {
    showConfirmation({
      icon: 'trash',
      title: 'Delete your account?',
      message:
        'Your profile, groups and positions are erased for good, and others will see “Former member”.',
      confirmLabel: 'Delete account',
      isDestructive: true,
      onConfirm: () => session.deleteAccount().then(() => showToast('Your account was deleted.')),
    });
  }

  return (
    <TabScreen title="Settings">
      <ScrollBody>
        <SharingBar />
        <ListCard>
          <ListRow
            leading={<Avatar {...getAvatarProps(user)} size={56} />}
            title={user.displayName}
            detail={formatPhoneNumber(user.phone)}
            hasChevron
            onPress={() => navigate('Profile')}
          />
        </ListCard>

        <SectionTitle>Permissions</SectionTitle>
        <PermissionsCard />

        <SectionTitle>Appearance</SectionTitle>
        <AppearanceChoice />

        <SectionTitle>About</SectionTitle>
        <ListCard>
          <ListRow
            icon="shield-checkmark"
            title="Your data"
            hasChevron
            onPress={() => navigate('Privacy')}
          />
          <ListRow
            icon="map"
            title="Map credits"
            hasChevron
            onPress={() => navigate('MapCredits')}
          />
        </ListCard>

        <SectionTitle>Account</SectionTitle>
        <ListCard>
          <ListRow icon="log-out" title="Sign out" onPress={confirmSignOut} />
          <ListRow icon="trash" tone="error" title="Delete account" onPress={confirmDeletion} />
        </ListCard>
        <AppText variant="caption" isCentered>
          Nearly {Constants.expoConfig?.version}
        </AppText>
      </ScrollBody>
    </TabScreen>
  );
}
