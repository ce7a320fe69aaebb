/** Runs `operation` once at a time. All calls made during a run share one further run. */
export function coalesceCalls(operation: () => Promise<unknown>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | undefined;
  return () => {
    queuedRun ??= lastRun.then(async () => {
      queuedRun = undefined;
      await operation();
    });
    lastRun = queuedRun.catch(() => undefined);
    return queuedRun;
  };
}
