import { z } from 'zod';

import { refuseWith } from './errors';
import { storedTimeSchema } from './fields';
import { MAX_DISPLAY_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

/** The values of `avatarColor` by name. White initials have at least 4.5:1 contrast on each. */
export const AVATAR_COLORS = {
  Blue: '#1A6FE0',
  Teal: '#00796B',
  Pink: '#C2185B',
  Purple: '#6A3FC8',
  Green: '#2E7D32',
  Orange: '#C04A00',
  Indigo: '#3949AB',
  Brown: '#795548',
} as const;

/** The same `seed` always yields the same colour. */
export function pickAvatarColor(seed: string): string {
  const colors = Object.values(AVATAR_COLORS);
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return colors[checksum % colors.length] ?? AVATAR_COLORS.Blue;
}

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH, 'name-too-long').min(
  1,
  refuseWith('name-required'),
);

/** The fields of a user that its owner writes. */
export const profileSchema = z.object({ displayName: displayNameSchema, avatarColor: z.string() });
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = z.object({
  id: z.string(),
  phone: z.string(),
  /** Absent until the user enters one after the first sign-in. */
  displayName: z.string().optional(),
  avatarColor: z.string(),
  pushToken: z.string().optional(),
  invitedMeetingIds: z.array(z.string()),
  createdAt: storedTimeSchema,
});
export type User = z.infer<typeof userSchema>;
