import { z } from 'zod';

/** Callables encode `undefined` as `null`; both read as an absent value. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined, z.input<Schema> | null>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

/** One segment of a document path. Firestore reserves ids that start and end with `__`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

export const epochMsSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);

interface FirestoreTimestamp {
  toMillis(): number;
}

const timestampSchema = z
  .custom<FirestoreTimestamp>((value) => typeof Object(value).toMillis === 'function')
  .transform((timestamp) => timestamp.toMillis());

/** Epoch milliseconds, read from a Firestore timestamp or from JSON. */
export const storedTimeSchema = z.union([z.number(), timestampSchema]);
