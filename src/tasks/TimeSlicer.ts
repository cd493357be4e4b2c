/** A slice plus the step that overruns it must stay under 50 ms. */
const SLICE_DURATION_MS = 20;

export class CancellationError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal');
    this.name = 'CancellationError';
  }
}

/**
 * Splits long work on the JavaScript thread into slices, so that rendering and
 * touch events run between them.
 */
export class TimeSlicer {
  private readonly signal: AbortSignal | undefined;
  private sliceStartMs = Date.now();

  constructor(signal?: AbortSignal) {
    this.signal = signal;
  }

  /** Lets a hot loop avoid an `await` for each iteration. */
  isSliceExpired(): boolean {
    return Date.now() - this.sliceStartMs >= SLICE_DURATION_MS;
  }

  /** Rejects with `CancellationError` once the signal is aborted. */
  async yieldIfExpired(): Promise<void> {
    if (this.isSliceExpired()) {
      await this.yieldToEventLoop();
    }
    this.throwIfCancelled();
  }

  /** Rejects with `CancellationError` once the signal is aborted. */
  async yieldToEventLoop(): Promise<void> {
    // React Native runs `setImmediate` as a microtask, which does not yield.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    this.sliceStartMs = Date.now();
    this.throwIfCancelled();
  }

  throwIfCancelled(): void {
    if (this.signal?.aborted) {
      throw new CancellationError();
    }
  }
}
