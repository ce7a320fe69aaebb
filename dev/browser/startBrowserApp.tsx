import './preview.css';

import { registerRootComponent } from 'expo';
import { browserSessionPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';

import { App } from '../../app/App';
import type { Services } from '../../app/createServices';
import { createDevServices } from '../createDevServices';
import { DEV_PORTS, LOOPBACK_HOST, TEST_PORTS } from '../emulatorSettings';
import { createBrowserDevice } from './createBrowserDevice';
import { installOfflineSwitch } from './offlineSwitch';
import { simulation } from './simulation';
import { SimulationControls } from './SimulationControls';
import { emitSystemEvent } from './systemEvents';
import { DevPanel } from '../panel/DevPanel';

declare global {
  interface Window {
    /** For the browser console and the end-to-end tests. */
    nearlyDev: {
      services: Services;
      simulation: typeof simulation;
      emitSystemEvent: typeof emitSystemEvent;
    };
  }
}

installOfflineSwitch();

const address = {
  host: location.hostname === 'localhost' ? LOOPBACK_HOST : location.hostname,
  ports: Number(location.port) === TEST_PORTS.web ? TEST_PORTS : DEV_PORTS,
};
const { services, devClient } = createDevServices(
  address,
  createBrowserDevice(),
  browserSessionPersistence,
);
window.nearlyDev = { services, simulation, emitSystemEvent };

registerRootComponent(() => <App services={services} />);

const panelElement = document.createElement('aside');
panelElement.id = 'dev-panel';
document.documentElement.append(panelElement);
createRoot(panelElement).render(
  <DevPanel
    services={services}
    devClient={devClient}
    onOpenUrl={(url) => emitSystemEvent('open-url', url)}
    onOpenMeeting={(meetingId) => emitSystemEvent('tap-notification', meetingId)}
  >
    <SimulationControls services={services} devClient={devClient} />
  </DevPanel>,
);
