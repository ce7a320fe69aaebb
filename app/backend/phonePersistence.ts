import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { KeyValueStorage } from '../device/device';

// The React Native build of firebase/auth exports this function, but its typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: KeyValueStorage): Persistence;
}

export function createPhonePersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence(storage);
}
