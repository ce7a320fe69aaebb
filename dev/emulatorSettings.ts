export const PROJECT_ID = 'demo-nearly';
export const LINK_ORIGIN = 'https://nearly.example';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  web: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};
export type Ports = typeof DEV_PORTS;

/** Tests and benchmarks use these, so that they can run beside `npm run dev`. */
export const TEST_PORTS = Object.fromEntries(
  Object.entries(DEV_PORTS).map(([name, port]) => [name, port + 10_000]),
) as Ports;

export interface EmulatorAddress {
  host: string;
  ports: Ports;
}

export function getFunctionUrl({ host, ports }: EmulatorAddress, functionName: string): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/${functionName}`;
}

/** The base URL of the Firestore emulator's own API for one project. */
export function getEmulatorProjectUrl(ports: Ports, projectId: string): string {
  return `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}`;
}
