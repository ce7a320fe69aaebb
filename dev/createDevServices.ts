import type { Persistence } from 'firebase/auth';

import { createFirebaseBackend } from '../app/backend/createFirebaseBackend';
import { createServices, type Services } from '../app/createServices';
import type { Device } from '../app/device/device';
import region from '../region/dist/region.json';
import { createEmulatorClients } from './emulatorClients';
import { LINK_ORIGIN, type EmulatorAddress } from './emulatorSettings';
import { DevClient } from './panel/DevClient';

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
