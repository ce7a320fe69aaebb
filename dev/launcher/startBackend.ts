import { LOOPBACK_HOST } from '../emulatorSettings';
import { startDevBackend } from './devBackend';

void startDevBackend(LOOPBACK_HOST);
