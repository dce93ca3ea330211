import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import type { State } from '../context/store';
import { useLifecycle } from '../hooks/useLifecycle';
import { useStoreSelector } from '../hooks/useStore';
import { navigationTheme } from './chrome';
import type { StackRoutes } from './routes';
import { Stack } from './Stack';

/** Starts afresh each time the database is opened, on the screen that suits what was found. */
export function Navigation(): ReactElement {
  useLifecycle();
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  const { status, attempt } = useStoreSelector(state => state.startup);
  const firstRoute = useStoreSelector(selectFirstRoute);

  if (status === 'opening') {
    return (
      <ActivityIndicator
        aria-label="Opening Termpenny"
        color={palette.accent}
        style={styles.opening}
      />
    );
  }
  return (
    <NavigationContainer key={attempt} theme={theme}>
      <Stack firstRoute={firstRoute} />
    </NavigationContainer>
  );
}

function selectFirstRoute({ startup, settings }: State): keyof StackRoutes {
  if (startup.status === 'damaged') {
    return 'Recovery';
  }
  return settings.onboarded ? 'Tabs' : 'Welcome';
}

const styles = StyleSheet.create({
  opening: { flex: 1 },
});
