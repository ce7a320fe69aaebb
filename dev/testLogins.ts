import { getFunctionUrl, type EmulatorAddress } from './emulatorSettings';
import { AVATAR_COLORS } from '../domain/user';

export interface TestLogin {
  phone: string;
  displayName: string;
  avatarColor: string;
}

export const ORGANIZER_LOGIN: TestLogin = {
  phone: '+12025550101',
  displayName: 'Sam Rivera',
  avatarColor: AVATAR_COLORS.Blue,
};

export const GUEST_LOGIN: TestLogin = {
  phone: '+12025550102',
  displayName: 'Robin Okafor',
  avatarColor: AVATAR_COLORS.Green,
};

/** Creates the account if necessary, through a function that only the dev entry exports. */
export async function fetchTestToken(address: EmulatorAddress, login: TestLogin): Promise<string> {
  const response = await fetch(getFunctionUrl(address, 'createTestToken'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: login }),
  });
  if (!response.ok) throw new Error(`createTestToken responded with status ${response.status}`);
  return (await response.json()).result;
}
