import { useRef, useState } from 'react';
import { showToast } from '../components/showToast';

export interface Task<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

/** Runs slow work from a tap: a second tap is ignored, and a failure is shown. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  failureMessage: string,
): Task<Args> {
  const [busy, setBusy] = useState(false);
  // State changes too late to catch two taps in one frame.
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch {
      showToast(failureMessage, 'error');
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
