import { z } from 'zod';

export const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https URL' });

export const httpsOriginSchema = httpsUrlSchema.transform((url) => new URL(url).origin);

/** Parses environment variables. The error names each missing or invalid one, but no value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return variables[name] === undefined ? `${name} is missing` : `${name}: ${message}`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
