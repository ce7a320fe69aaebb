import type { Settings } from '../config';
import type { PushSender, SmsSender } from '../messaging/senders';
import type { PlaceIndex } from '../places/placeIndex';
import type { Router } from '../routing/router';

/** Everything that differs between production, development and tests. */
export interface ServerContext {
  smsSender: SmsSender;
  pushSender: PushSender;
  settings: Settings;
  getNow: () => number;
  getRouter: () => Promise<Router>;
  getPlaceIndex: () => Promise<PlaceIndex>;
}
