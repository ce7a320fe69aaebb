import { randomInt, timingSafeEqual } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import type { CallableOutput } from '../../../domain/callables';
import { RefusalError } from '../../../domain/errors';
import { CODE_LENGTH, CODE_LIFETIME_MS, MAX_CODE_ATTEMPT_COUNT } from '../../../domain/limits';
import { createCodeSms } from '../../../domain/smsText';
import { findOrCreateUser } from '../accounts/findOrCreateUser';
import { assertCountryAllowed } from '../limits/allowedCountries';
import { consumeCodeQuota } from '../limits/smsQuotas';
import { sendSms } from '../messaging/delivery';
import type { PublicCall } from '../shared/callable';
import { getVerificationCodes } from '../shared/collections';
import { readDocument, runTransaction, updateDocument } from '../shared/database';
import { computeKeyedHash } from '../shared/hashing';

/** Reads no user, so neither its result nor its duration shows whether the number has an account. */
export async function requestCode(call: PublicCall<'requestCode'>): Promise<void> {
  const { context, input, now } = call;
  assertCountryAllowed(context, input.phone);
  await consumeCodeQuota(context, input.phone, call.clientAddress);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getVerificationCodes()
    .doc(computeKeyedHash(context, input.phone))
    .set({
      codeHash: computeKeyedHash(context, input.phone, code),
      attemptCount: 0,
      expiresAt: now + CODE_LIFETIME_MS,
    });

  if (!(await sendSms(context, input.phone, createCodeSms(code)))) {
    throw new RefusalError('sms-failed', 'the SMS gateway did not accept the code');
  }
}

/** Deletes the stored code if it matches and counts an attempt otherwise. */
function consumeCode({ context, input, now }: PublicCall<'verifyCode'>): Promise<boolean> {
  const reference = getVerificationCodes().doc(computeKeyedHash(context, input.phone));
  const codeHash = computeKeyedHash(context, input.phone, input.code);

  return runTransaction(async (transaction) => {
    const storedCode = await readDocument(reference, transaction);
    if (!storedCode || now >= storedCode.expiresAt) {
      throw new RefusalError('code-expired', 'phone has no unexpired, unused code');
    }
    if (storedCode.attemptCount >= MAX_CODE_ATTEMPT_COUNT) {
      throw new RefusalError(
        'code-attempts-exceeded',
        `attemptCount reached the limit (${MAX_CODE_ATTEMPT_COUNT})`,
      );
    }
    const isMatch = timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash));
    if (isMatch) transaction.delete(reference);
    else updateDocument(transaction, reference, { attemptCount: storedCode.attemptCount + 1 });
    return isMatch;
  });
}

export async function verifyCode(
  call: PublicCall<'verifyCode'>,
): Promise<CallableOutput<'verifyCode'>> {
  if (!(await consumeCode(call))) {
    throw new RefusalError('code-incorrect', 'code does not match the one that was sent');
  }
  const user = await findOrCreateUser(call.context, call.input.phone, call.now);
  return { customToken: await getAuth().createCustomToken(user.id) };
}
