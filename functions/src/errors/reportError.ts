import { redactText } from '../../../domain/redaction';
import { DAY_MS } from '../../../domain/time';
import { consumeRateLimit, RATE_LIMITS } from '../limits/rateLimits';
import type { UserCall } from '../shared/callable';
import { getErrorLogs } from '../shared/collections';

const ERROR_LOG_RETENTION_MS = 30 * DAY_MS;

export async function reportError(call: UserCall<'reportError'>): Promise<void> {
  const { context, user, input, now } = call;
  await consumeRateLimit(context, RATE_LIMITS.reportError, user.id);
  await getErrorLogs().add({
    ...input,
    userId: user.id,
    message: redactText(input.message),
    stack: input.stack && redactText(input.stack),
    reportedAt: now,
    expiresAt: now + ERROR_LOG_RETENTION_MS,
  });
}
