import { existsSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST, TEST_PORTS } from '../../../dev/emulatorSettings';

export const TEST_ADDRESS = { host: LOOPBACK_HOST, ports: TEST_PORTS };
export const TEST_APP_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.web}`;

export const BROWSER_OPTIONS = {
  baseURL: TEST_APP_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Montevideo',
  hasTouch: true,
};

export function findChromium() {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
