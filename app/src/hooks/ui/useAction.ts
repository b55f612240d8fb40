import {useRef, useState} from 'react';

import {errorMessage} from 'src/apis';

export interface ActionState<Args extends unknown[]> {
  /** Never throws, and does nothing while an earlier run is under way. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  error: string | null;
  /** Forgets the error, once the user has changed what it was about. */
  reset: () => void;
}

/** The spinner and the error of something that the user asked for. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  onError?: (message: string) => void,
): ActionState<Args> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // A second tap can land before the render that shows the spinner.
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await action(...args);
    } catch (cause) {
      setError(errorMessage(cause));
      onError?.(errorMessage(cause));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {run, busy, error, reset: () => setError(null)};
}
