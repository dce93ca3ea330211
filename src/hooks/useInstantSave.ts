import { showToast } from '../components/showToast';
import type { Thunk } from '../context/store';
import { useStoreDispatch } from './useStore';

/** Saves a one-tap change, such as a tick or a switch. Quick taps all count, in order. */
export function useInstantSave(): (write: Thunk<Promise<unknown>>) => void {
  const dispatch = useStoreDispatch();
  return write => {
    dispatch(write).catch(() =>
      showToast("We couldn't save that change. Please try again.", 'error'),
    );
  };
}
