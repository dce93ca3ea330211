import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from './src/components/ToastHost';
import { AppearanceProvider } from './src/context/AppearanceProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { createAppStore } from './src/context/store';
import { Navigation } from './src/navigation/Navigation';
import type { Services } from './src/services/services';

interface Props {
  services: Services;
}

export function App({ services }: Props): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <AppearanceProvider>
              <Navigation />
              <ToastHost />
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
