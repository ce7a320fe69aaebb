import { z } from 'zod';

import { callableSchemas, type CallableInput } from '../../domain/callables';
import { hasRefusalReason } from '../../domain/errors';
import { MAX_ERROR_MESSAGE_LENGTH, MAX_ERROR_STACK_LENGTH } from '../../domain/limits';
import { redactText } from '../../domain/redaction';
import type { Backend } from '../backend/backend';
import { coalesceCalls } from '../backend/coalesceCalls';
import type { KeyValueStorage } from '../device/device';
import { PersistedStore } from '../storage/PersistedStore';

type ErrorReport = CallableInput<'reportError'>;

const stateSchema = z.object({ pendingReport: callableSchemas.reportError.input.optional() });

/** Stores a report before sending it, so that it survives a fatal error or a lost connection. */
export class ErrorReporter extends PersistedStore<{ pendingReport?: ErrorReport }> {
  readonly sendPending = coalesceCalls(async () => {
    const { pendingReport } = this.state;
    if (!pendingReport) return;
    try {
      await this.backend.callFunction('reportError', pendingReport);
    } catch (error) {
      if (hasRefusalReason(error, 'unreachable', 'signed-out')) return;
    }
    if (this.state.pendingReport === pendingReport) await this.resetState();
  });

  constructor(
    storage: KeyValueStorage,
    private readonly backend: Backend,
    private readonly build: Pick<ErrorReport, 'platform' | 'appVersion'>,
  ) {
    super(storage, 'errorReport', stateSchema, {});
  }

  /** Resolves once the report is stored. */
  async reportError(error: unknown): Promise<void> {
    const stack = error instanceof Error ? error.stack : undefined;
    await this.restored;
    await this.updateState({
      pendingReport: {
        ...this.build,
        message: redactText(String(error)).slice(0, MAX_ERROR_MESSAGE_LENGTH),
        stack: stack && redactText(stack).slice(0, MAX_ERROR_STACK_LENGTH),
      },
    });
    void this.sendPending();
  }
}
