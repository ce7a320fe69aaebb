import type { ErrorReporter } from './ErrorReporter';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
};

export function reportUncaughtErrors(errorReporter: ErrorReporter): void {
  const handleErrorByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The default handler ends the process on a fatal error, so the report is stored first.
    void errorReporter.reportError(error).finally(() => handleErrorByDefault(error, isFatal));
  });
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => void errorReporter.reportError(error),
  });
}
