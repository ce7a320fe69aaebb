import { z } from 'zod';

import { PersistedStore } from './PersistedStore';
import { travelModeSchema } from '../../domain/eta';
import { placeSchema } from '../../domain/place';
import type { KeyValueStorage } from '../device/device';

/** Kept across sign-outs. */
const devicePreferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  hasSeenBackgroundPrompt: z.boolean(),
  hasRequestedNotifications: z.boolean(),
  hasDismissedNotificationBanner: z.boolean(),
});
export type DevicePreferences = z.infer<typeof devicePreferencesSchema>;

const travelEstimateSchema = z.object({
  placeId: z.string(),
  mode: travelModeSchema,
  etaSeconds: z.number(),
});
export type TravelEstimate = z.infer<typeof travelEstimateSchema>;

/** Erased on sign-out. */
const accountPreferencesSchema = z.object({
  recentPlaces: z.array(placeSchema),
  travelEstimateByMeetingId: z.record(z.string(), travelEstimateSchema),
});
export type AccountPreferences = z.infer<typeof accountPreferencesSchema>;

export function createDevicePreferences(
  storage: KeyValueStorage,
): PersistedStore<DevicePreferences> {
  return new PersistedStore(storage, 'devicePreferences', devicePreferencesSchema, {
    appearance: 'system',
    hasSeenBackgroundPrompt: false,
    hasRequestedNotifications: false,
    hasDismissedNotificationBanner: false,
  });
}

export function createAccountPreferences(
  storage: KeyValueStorage,
): PersistedStore<AccountPreferences> {
  return new PersistedStore(storage, 'accountPreferences', accountPreferencesSchema, {
    recentPlaces: [],
    travelEstimateByMeetingId: {},
  });
}
