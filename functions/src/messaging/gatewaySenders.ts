import type { PushSender, SmsSender } from './senders';

const DEFAULT_TIMEOUT_MS = 5_000;

interface Gateway {
  url: string;
  secret: string;
  timeoutMs?: number;
}

/** Errors omit the response body, which may echo the number or the message. */
async function postJson(gatewayName: string, gateway: Gateway, body: object): Promise<void> {
  const { url, secret, timeoutMs = DEFAULT_TIMEOUT_MS } = gateway;
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    // A redirect could send the message to another host, or without TLS.
    redirect: 'manual',
    signal,
  }).catch((error: Error) => {
    throw new Error(
      signal.aborted
        ? `${gatewayName} did not respond within ${timeoutMs} ms`
        : `${gatewayName} is unreachable: ${error.cause ?? error.name}`,
    );
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`${gatewayName} responded with status ${response.status}`);
}

export function createGatewaySmsSender(gateway: Gateway): SmsSender {
  return { send: (phone, text) => postJson('SMS gateway', gateway, { phone, text }) };
}

export function createGatewayPushSender(gateway: Gateway): PushSender {
  return { send: (token, payload) => postJson('push gateway', gateway, { token, payload }) };
}
