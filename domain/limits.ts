import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

// firestore.rules repeats the limits on the documents that clients write.

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 60;
export const MAX_TITLE_LENGTH = 60;
export const MAX_PLACE_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_QUERY_LENGTH = 100;
export const MAX_ERROR_MESSAGE_LENGTH = 1_000;
export const MAX_ERROR_STACK_LENGTH = 8_000;

/** Includes the organizer. Declined and left participants do not count. */
export const MAX_PARTICIPANT_COUNT = 20;
export const MAX_GROUP_MEMBER_COUNT = 20;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RESEND_DELAY_MS = 30 * SECOND_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;

export const ACTIVATION_LEAD_MS = 60 * MINUTE_MS;
export const MAX_ACTIVE_DURATION_MS = 12 * HOUR_MS;
export const MAX_START_AGE_MS = 5 * MINUTE_MS;
export const MAX_START_LEAD_MS = 366 * DAY_MS;

export const FIX_DISTANCE_M = 25;
export const FIX_INTERVAL_MS = 15 * SECOND_MS;
export const MAX_FIX_ACCURACY_M = 200;
export const STALE_FIX_TIMEOUT_MS = 2 * MINUTE_MS;
export const FIX_RETENTION_MS = 30 * MINUTE_MS;

export const ETA_DISTANCE_M = 200;
export const ETA_INTERVAL_MS = 60 * SECOND_MS;
export const ARRIVAL_RADIUS_M = 100;
