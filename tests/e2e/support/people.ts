import { randomInt } from 'node:crypto';

import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

import { TEST_ADDRESS } from './browser';
import { connectAdminApp } from '../../../dev/launcher/adminApp';
import { SimulatedPhone } from '../../../dev/simulation/SimulatedPhone';
import type { TestLogin } from '../../../dev/testLogins';
import { getPhoneCountry, normalizePhoneNumber } from '../../../domain/phoneNumber';
import { pickAvatarColor } from '../../../domain/user';

connectAdminApp(TEST_ADDRESS.ports);

/** A fictional number that no other test has used, so that tests can share the emulators. */
export async function reservePhoneNumber(): Promise<string> {
  const phone = `+1${randomInt(201, 990)}5550${randomInt(120, 200)}`;
  if (!normalizePhoneNumber(phone).isValid || getPhoneCountry(phone) !== 'US')
    return reservePhoneNumber();
  return getFirestore()
    .doc(`devReservedPhones/${phone}`)
    .create({})
    .then(
      () => phone,
      (error) =>
        error.code === GrpcStatus.ALREADY_EXISTS ? reservePhoneNumber() : Promise.reject(error),
    );
}

export async function createLogin(
  displayName: string,
  avatarColor = pickAvatarColor(displayName),
): Promise<TestLogin> {
  return { phone: await reservePhoneNumber(), displayName, avatarColor };
}

/** A new account, with a phone that has no screen. */
export async function createPerson(displayName: string, avatarColor?: string) {
  return SimulatedPhone.signIn(TEST_ADDRESS, await createLogin(displayName, avatarColor));
}
