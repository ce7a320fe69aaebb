import { redactText } from '../../../domain/redaction';
import { DAY_MS } from '../../../domain/time';
import type { UserCall } from '../shared/callable';
import { getErrorLogs } from '../shared/collections';

const ERROR_LOG_RETENTION_MS = 30 * DAY_MS;

export async function reportError({ user, input, now }: UserCall<'reportError'>): Promise<void> {
  await getErrorLogs().add({
    ...input,
    userId: user.id,
    message: redactText(input.message),
    stack: input.stack && redactText(input.stack),
    reportedAt: now,
    expiresAt: now + ERROR_LOG_RETENTION_MS,
  });
}
