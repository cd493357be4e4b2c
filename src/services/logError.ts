/**
 * Writes a handled error to the device log. It omits the message and the cause,
 * which can quote a learner's document or file name.
 */
export function logError(operation: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  console.error(`${operation} failed with ${errorName}`);
}
