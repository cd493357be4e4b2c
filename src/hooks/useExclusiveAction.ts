import { useRef, useState } from 'react';
import { showToast } from '../components/ToastHost';
import { logError } from '../services/logError';

export type ActionResult<Output> =
  | { isDone: true; value: Output }
  | { isDone: false };

export interface ExclusiveAction<Input, Output> {
  run(input: Input): Promise<ActionResult<Output>>;
  isPending: boolean;
}

/**
 * Wraps an asynchronous action behind a control. A call made while one is
 * pending does nothing, so a double tap acts once. A rejection shows
 * `failureMessage` as a toast.
 */
export function useExclusiveAction<Input = void, Output = void>(
  action: (input: Input) => Promise<Output>,
  failureMessage: string,
): ExclusiveAction<Input, Output> {
  // The ref also blocks a second call that precedes the next render.
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function run(input: Input): Promise<ActionResult<Output>> {
    if (isRunning.current) {
      return { isDone: false };
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      return { isDone: true, value: await action(input) };
    } catch (error) {
      logError(action.name || 'Action', error);
      showToast('error', failureMessage);
      return { isDone: false };
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
