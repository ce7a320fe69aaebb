import { type Ports, getFunctionUrl, LOOPBACK_HOST } from '../emulatorSettings';

/** The emulator starts one worker per function on its first request, which takes seconds. */
export async function warmUpFunctions(ports: Ports, functionNames: string[]): Promise<void> {
  const remainingNames = functionNames.values();
  async function requestRemaining(): Promise<void> {
    for (const name of remainingNames) {
      await fetch(getFunctionUrl({ host: LOOPBACK_HOST, ports }, name), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: {} }),
      });
    }
  }
  await Promise.all([requestRemaining(), requestRemaining(), requestRemaining()]);
}
