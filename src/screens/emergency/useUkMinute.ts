import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { ukMinuteOfWeek } from '../../domain/emergency/openingHours';

const REFRESH_MS = 30_000;

/** The minute of the UK's week, kept current so that "Open now" is never stale. */
export function useUkMinute(): number {
  const { clock } = useServices();
  const [minute, setMinute] = useState(() => ukMinuteOfWeek(clock.now()));
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => setMinute(ukMinuteOfWeek(clock.now()));
      refresh();
      const timer = setInterval(refresh, REFRESH_MS);
      const appState = AppState.addEventListener('change', refresh);
      return () => {
        clearInterval(timer);
        appState.remove();
      };
    }, [clock]),
  );
  return minute;
}
