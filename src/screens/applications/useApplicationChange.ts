import { showToast } from '../../components/showToast';
import {
  changeApplication,
  type ApplicationChange,
} from '../../context/applicationsSlice';
import { useStoreDispatch } from '../../hooks/useStore';

/** Saves a one-tap change at once. Quick taps all count, in order. */
export function useApplicationChange(
  id: string,
): (change: ApplicationChange) => void {
  const dispatch = useStoreDispatch();
  return change => {
    dispatch(changeApplication(id, change)).catch(() =>
      showToast("We couldn't save that change. Please try again.", 'error'),
    );
  };
}
