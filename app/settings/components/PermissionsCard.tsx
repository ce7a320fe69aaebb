import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { LocationAccess } from '../../device/device';
import { useDeviceQuery } from '../../device/useDeviceQuery';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useServices } from '../../ServicesContext';
import { useLocationAccess } from '../../sharing/hooks/useLocationAccess';

const TEXT_BY_ACCESS: Record<LocationAccess, string> = {
  granted: 'Allowed while using the app',
  undetermined: 'Not asked yet',
  denied: 'Not allowed',
  blocked: 'Not allowed',
  approximate: 'Approximate only, so sharing is off',
  'services-off': 'Location services are off',
};

export function PermissionsCard(): ReactNode {
  const { location, links } = useServices().device;
  const { access, recoveryAction } = useLocationAccess();
  const background = useDeviceQuery('backgroundPermission', location.getBackgroundPermission).data;
  const { permission, changePermission } = useNotificationPermission();
  const isAlwaysAllowed = access === 'granted' && background === 'granted';
  const externalLinkIcon = <Icon name="open-outline" size={20} />;

  return (
    <ListCard>
      <ListRow
        icon="location"
        tone={recoveryAction ? 'warning' : 'info'}
        title="Location"
        detail={isAlwaysAllowed ? 'Allowed all the time' : access && TEXT_BY_ACCESS[access]}
        trailing={externalLinkIcon}
        onPress={recoveryAction?.onPress ?? links.openAppSettings}
      />
      <ListRow
        icon="notifications"
        title="Notifications"
        detail={permission === 'granted' ? 'On' : 'Off'}
        trailing={externalLinkIcon}
        onPress={changePermission}
      />
    </ListCard>
  );
}
