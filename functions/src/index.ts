import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

import { parseServerConfig, SECRET_NAMES } from './config';
import { createFunctions } from './createFunctions';
import { createGatewayPushSender, createGatewaySmsSender } from './messaging/gatewaySenders';
import type { ServerContext } from './shared/context';
import { createRegionLoaders } from './shared/regionLoaders';

function createContext(): ServerContext {
  const config = parseServerConfig(process.env);
  return {
    settings: config,
    smsSender: createGatewaySmsSender({
      url: config.SMS_GATEWAY_URL,
      secret: config.SMS_GATEWAY_SECRET,
    }),
    pushSender: createGatewayPushSender({
      url: config.PUSH_GATEWAY_URL,
      secret: config.PUSH_GATEWAY_SECRET,
    }),
    getNow: Date.now,
    ...createRegionLoaders(),
  };
}

initializeApp();
setGlobalOptions({ secrets: SECRET_NAMES, memory: '1GiB', maxInstances: 20 });

// The CLI loads this module without secrets to list its functions. An instance has
// FUNCTION_TARGET set; it fails to start on invalid configuration, which fails the deployment.
let context = process.env.FUNCTION_TARGET ? createContext() : undefined;

export = createFunctions(() => (context ??= createContext()));
