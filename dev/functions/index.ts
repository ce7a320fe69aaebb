import './disableMetadataProbe';

import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { onInit } from 'firebase-functions/core';
import { onCall } from 'firebase-functions/https';

import { findOrCreateUser } from '../../functions/src/accounts/findOrCreateUser';
import { createFunctions } from '../../functions/src/createFunctions';
import { getUsers } from '../../functions/src/shared/collections';
import type { TestLogin } from '../testLogins';
import { createDevContext } from './devContext';

initializeApp();
const context = createDevContext(path.join(__dirname, '../region'));

// Lets the launcher's warm-up request open each worker's connection to Firestore.
onInit(() => getUsers().doc('warm-up').get());

const createTestToken = onCall<TestLogin>(async ({ data: { phone, displayName, avatarColor } }) => {
  const user = await findOrCreateUser(context, phone, Date.now());
  if (!user.displayName) await getUsers().doc(user.id).update({ displayName, avatarColor });
  return getAuth().createCustomToken(user.id);
});

export = { ...createFunctions(() => context), createTestToken };
