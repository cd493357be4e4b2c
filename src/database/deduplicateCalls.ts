/**
 * Guards a write that is not idempotent against a double tap: a call with the
 * same arguments as a pending one shares its result.
 */
export function deduplicateCalls<Arguments extends unknown[], Result>(
  write: (...args: Arguments) => Promise<Result>,
): (...args: Arguments) => Promise<Result> {
  const pendingCalls = new Map<string, Promise<Result>>();
  return (...args) => {
    const key = JSON.stringify(args);
    const call =
      pendingCalls.get(key) ??
      write(...args).finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
    return call;
  };
}
