import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BursariesScreen } from '../screens/bursaries/BursariesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HEADER_OPTIONS, screenLayout } from './chrome';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function Tabs(): ReactElement {
  useNotificationTaps();
  return (
    <Navigator
      tabBar={tabBar}
      screenOptions={HEADER_OPTIONS}
      screenLayout={screenLayout}
    >
      <Screen
        name="Home"
        component={HomeScreen}
        options={{ title: 'Termpenny' }}
      />
      <Screen name="Bursaries" component={BursariesScreen} />
    </Navigator>
  );
}
