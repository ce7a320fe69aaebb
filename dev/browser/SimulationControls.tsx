import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '../../app/components/AppText';
import type { DevServices } from '../createDevServices';
import { simulation, type Simulation } from './simulation';
import { emitSystemEvent } from './systemEvents';
import { PanelButton, PanelSection } from '../panel/controls';
import { offsetCoordinates } from '../simulation/offsetCoordinates';
import { getWaypoints } from '../simulation/routeTravel';

const PERMISSIONS = {
  Allowed: 'granted',
  'Not asked': 'undetermined',
  Denied: 'denied',
  Blocked: 'blocked',
};

const SWITCHES: { title: string; field: keyof Simulation; options: Record<string, unknown> }[] = [
  { title: 'Network', field: 'isOnline', options: { Online: true, Offline: false } },
  { title: 'App', field: 'isForeground', options: { Foreground: true, Background: false } },
  { title: 'GPS signal', field: 'accuracyM', options: { Good: 10, Weak: 900 } },
  {
    title: 'Location task',
    field: 'isDeliveringPositions',
    options: { Running: true, Suspended: false },
  },
  {
    title: 'Location',
    field: 'locationAccess',
    options: { ...PERMISSIONS, Approximate: 'approximate', 'Services off': 'services-off' },
  },
  { title: 'Background location', field: 'backgroundPermission', options: PERMISSIONS },
  { title: 'Notifications', field: 'notificationPermission', options: PERMISSIONS },
  {
    title: 'Contacts',
    field: 'contactsPermission',
    options: { ...PERMISSIONS, Limited: 'limited' },
  },
  { title: 'Address book', field: 'contactCount', options: { Small: 40, '5,000 contacts': 5_000 } },
  {
    title: 'Answer to prompts',
    field: 'promptResult',
    options: { Grant: 'granted', Deny: 'denied' },
  },
];

export function SimulationControls({ services, devClient }: DevServices): ReactNode {
  const state = useStore(simulation);
  const home = simulation.getInitialState().position;

  async function travelToPlace(): Promise<void> {
    const share = services.shareStore.findLiveShare();
    const { userId } = services.session.state;
    const eta = share && userId && (await devClient.readEta(share.meetingId, userId));
    if (eta) simulation.setState({ waypoints: getWaypoints(eta, share.destination) });
  }

  function jumpNorthOfHome(northM: number): void {
    simulation.setState({ position: offsetCoordinates(home, { northM }), waypoints: [] });
  }

  return (
    <>
      <PanelSection
        title={`Position (tracking notification ${state.isTracking ? 'shown' : 'hidden'})`}
      >
        {state.isTracking && (
          <PanelButton
            label="Travel to the place"
            isSelected={state.waypoints.length > 0}
            onPress={travelToPlace}
          />
        )}
        <PanelButton label="Go home" onPress={() => jumpNorthOfHome(0)} />
        <PanelButton label="Leave the region" onPress={() => jumpNorthOfHome(200_000)} />
      </PanelSection>
      {state.openedTarget && <AppText variant="caption">Opened: {state.openedTarget}</AppText>}
      {state.reminders.length > 0 && (
        <PanelSection title="Scheduled reminders">
          {state.reminders.map(({ notificationId, meetingId, body, triggerAt }) => (
            <PanelButton
              key={notificationId}
              label={`${new Date(triggerAt).toLocaleTimeString()}: ${body}`}
              onPress={() => emitSystemEvent('tap-notification', meetingId)}
            />
          ))}
        </PanelSection>
      )}
      {SWITCHES.map(({ title, field, options }) => (
        <PanelSection key={field} title={title}>
          {Object.entries(options).map(([label, value]) => (
            <PanelButton
              key={label}
              label={label}
              isSelected={state[field] === value}
              onPress={() => simulation.setState({ [field]: value })}
            />
          ))}
        </PanelSection>
      ))}
    </>
  );
}
