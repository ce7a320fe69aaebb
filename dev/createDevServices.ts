import type { Persistence } from 'firebase/auth';

import { createEmulatorClients } from './emulatorClients';
import { LINK_ORIGIN, type EmulatorAddress } from './emulatorSettings';
import { createFirebaseBackend } from '../app/backend/createFirebaseBackend';
import { createServices, type Services } from '../app/createServices';
import { DevClient } from './panel/DevClient';
import type { Device } from '../app/device/device';
import region from '../region/dist/region.json';

export interface DevServices {
  services: Services;
  devClient: DevClient;
}

export function createDevServices(
  address: EmulatorAddress,
  device: Device,
  persistence: Persistence,
): DevServices {
  const backend = createFirebaseBackend(createEmulatorClients(address, persistence));
  return {
    services: createServices({ device, backend, region, linkOrigin: LINK_ORIGIN }),
    devClient: new DevClient(address),
  };
}
