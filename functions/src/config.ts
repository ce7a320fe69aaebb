import { isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';

import { httpsOriginSchema, httpsUrlSchema, parseEnvironment } from '../../domain/config';

export const SECRET_NAMES = ['HASH_SECRET', 'SMS_GATEWAY_SECRET', 'PUSH_GATEWAY_SECRET'];

const upperCaseListSchema = z
  .string()
  .toUpperCase()
  .transform((list) => list.split(/[\s,;]+/).filter(Boolean));

const countrySchema = z.string().refine(isSupportedCountry, 'must list ISO 3166-1 alpha-2 codes');
const fingerprintSchema = z
  .string()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints as AB:CD:…');

const settingsSchema = z.object({
  HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  LINK_ORIGIN: httpsOriginSchema,
  APP_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APP_STORE_URL: httpsUrlSchema,
  ANDROID_CERT_FINGERPRINTS: upperCaseListSchema.pipe(z.array(fingerprintSchema)),
  SUPPORT_EMAIL: z.email(),
  SMS_ALLOWED_COUNTRIES: upperCaseListSchema.pipe(z.array(countrySchema)).optional(),
  DAILY_CODE_LIMIT: z.coerce.number().int().positive().default(5_000),
  DAILY_INVITATION_LIMIT: z.coerce.number().int().positive().default(10_000),
});
export type Settings = z.infer<typeof settingsSchema>;

const serverConfigSchema = settingsSchema.extend({
  SMS_GATEWAY_URL: httpsUrlSchema,
  SMS_GATEWAY_SECRET: z.string(),
  PUSH_GATEWAY_URL: httpsUrlSchema,
  PUSH_GATEWAY_SECRET: z.string(),
});

export function parseServerConfig(
  environment: Record<string, string | undefined>,
): z.infer<typeof serverConfigSchema> {
  return parseEnvironment(serverConfigSchema, environment);
}
