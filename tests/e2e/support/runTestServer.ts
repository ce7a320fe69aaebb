import { startTestServer } from './testServer';

void startTestServer();
