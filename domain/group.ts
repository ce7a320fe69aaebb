import { z } from 'zod';

import { refuseWith } from './errors';
import { storedTimeSchema } from './fields';
import { MAX_GROUP_MEMBER_COUNT, MAX_GROUP_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

/** `label` is the owner's name for the person; it is empty for a typed number. */
const memberSchema = z.object({ phone: z.string(), label: z.string() });
export type Member = z.infer<typeof memberSchema>;

export const groupInputSchema = z.object({
  name: createTextSchema(MAX_GROUP_NAME_LENGTH, 'name-too-long').min(
    1,
    refuseWith('name-required'),
  ),
  members: z
    .array(memberSchema)
    .min(1, refuseWith('group-empty'))
    .max(MAX_GROUP_MEMBER_COUNT, refuseWith('group-full')),
});
export type GroupInput = z.infer<typeof groupInputSchema>;

export const groupSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  members: z.array(memberSchema),
  updatedAt: storedTimeSchema,
});
export type Group = z.infer<typeof groupSchema>;

/** Keeps one entry per phone number, in first position, preferring an entry with a label. */
export function mergeByPhone<Entry extends { phone: string; label?: string }>(
  entries: Entry[],
): Entry[] {
  const entryByPhone = new Map<string, Entry>();
  for (const entry of entries) {
    if (!entryByPhone.get(entry.phone)?.label) entryByPhone.set(entry.phone, entry);
  }
  return [...entryByPhone.values()];
}
