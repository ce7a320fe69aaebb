import * as logger from 'firebase-functions/logger';

import { redactText } from '../../../domain/redaction';

/** The only way that server code logs, so that no log holds a code, token, number or coordinate. */
export function logFailure(operationName: string, error: unknown): void {
  const description = error instanceof Error ? (error.stack ?? error.message) : String(error);
  logger.write({
    severity: 'ERROR',
    message: `${operationName} failed: ${redactText(description)}`,
  });
}
