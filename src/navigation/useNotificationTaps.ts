import { useEffect } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { selectApplication } from '../context/applicationsSlice';
import { useServices } from '../context/ServicesContext';
import type { State } from '../context/store';
import { useStack } from './useStack';

/**
 * Opens what a tapped notification is about. The tabs listen, so a tap from a
 * cold start waits until the database and navigation are ready.
 */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const navigation = useStack();
  const store = useStore<State>();

  useEffect(() => {
    function openApplication(applicationId: string): void {
      const onScreen = navigation.getState().routes.at(-1)?.params;
      if (!selectApplication(store.getState(), applicationId)) {
        navigation.navigate('Applications');
      } else if (!shallowEqual(onScreen, { applicationId })) {
        // Pushed, so that unsaved edits to another application are kept underneath.
        navigation.push('ApplicationEditor', { applicationId });
      }
    }

    return notifier.onTap(target => {
      if (target.kind === 'application') {
        openApplication(target.id);
      } else {
        navigation.navigate('ScanResult');
      }
    });
  }, [navigation, notifier, store]);
}
