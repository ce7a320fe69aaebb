import type { PermissionResponse } from 'expo';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'denied' | 'blocked' | 'granted';

export function toPermissionState(response: PermissionResponse): PermissionState {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}

export function canPrompt(permission: string | undefined): boolean {
  return permission === 'undetermined' || permission === 'denied';
}
