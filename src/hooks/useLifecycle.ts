import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../components/showToast';
import { readClock, selectToday } from '../context/clockSlice';
import { clearOldExports } from '../context/dataActions';
import { recordCatalogueVersion } from '../context/settingsSlice';
import { clearEndedSpendingPlan } from '../context/spendingPlanSlice';
import { startUp } from '../context/startupSlice';
import { useStoreDispatch, useStoreSelector } from './useStore';

/** What the app does by itself: at launch, on coming to the front, and each new day. */
export function useLifecycle(): void {
  const dispatch = useStoreDispatch();
  const ready = useStoreSelector(state => state.startup.status === 'ready');
  const schedulingFailed = useStoreSelector(
    state => state.notifications.schedulingFailed,
  );
  const today = useStoreSelector(selectToday);

  useEffect(() => {
    dispatch(startUp());
    dispatch(clearOldExports());
    const changes = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(readClock());
      }
    });
    return () => changes.remove();
  }, [dispatch]);

  useEffect(() => {
    if (ready) {
      // Nothing on screen depends on this tidying, and a failure is retried next time.
      Promise.allSettled([
        dispatch(recordCatalogueVersion()),
        dispatch(clearEndedSpendingPlan()),
      ]);
    }
  }, [dispatch, ready, today]);

  useEffect(() => {
    if (schedulingFailed) {
      showToast(
        'Your phone would not schedule a notification, so it may not fire. Nothing you saved is lost.',
        'error',
      );
    }
  }, [schedulingFailed]);
}
