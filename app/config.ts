import { z } from 'zod';

import { httpsOriginSchema, parseEnvironment } from '../domain/config';

const appConfigSchema = z.object({
  FIREBASE_PROJECT_ID: z.string(),
  FIREBASE_API_KEY: z.string(),
  FIREBASE_APP_ID: z.string(),
  LINK_ORIGIN: httpsOriginSchema,
});

/** `variables` is `extra.settings` of app.config.ts. */
export function parseAppConfig(
  variables: Record<string, string | undefined> = {},
): z.infer<typeof appConfigSchema> {
  return parseEnvironment(appConfigSchema, variables);
}
