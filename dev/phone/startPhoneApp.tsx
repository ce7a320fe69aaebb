import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../../app/App';
import { createPhonePersistence } from '../../app/backend/phonePersistence';
import { createPhoneDevice } from '../../app/device/createPhoneDevice';
import { createDevServices } from '../createDevServices';
import { DEV_PORTS, LOOPBACK_HOST } from '../emulatorSettings';
import { DevPanel } from '../panel/DevPanel';

// The emulators run on the machine that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const device = createPhoneDevice();
const devServices = createDevServices(
  { host, ports: DEV_PORTS },
  device,
  createPhonePersistence(device.storage),
);

registerRootComponent(() => (
  <>
    <App services={devServices.services} />
    <DevPanel {...devServices} onOpenUrl={device.links.openUrl} />
  </>
));
