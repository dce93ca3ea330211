import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SPACE } from '../assets/styles/theme';
import { BursariesScreen } from '../screens/bursaries/BursariesScreen';
import { DiscountsScreen } from '../screens/discounts/DiscountsScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HEADER_OPTIONS, screenLayout } from './chrome';
import type { TabRoutes } from './routes';
import { SettingsButton } from './SettingsButton';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

const HOME_OPTIONS = {
  title: 'Termpenny',
  headerRight: () => <SettingsButton />,
  headerRightContainerStyle: { paddingRight: SPACE.xs },
};

export function Tabs(): ReactElement {
  useNotificationTaps();
  return (
    <Navigator
      tabBar={tabBar}
      screenOptions={HEADER_OPTIONS}
      screenLayout={screenLayout}
    >
      <Screen name="Home" component={HomeScreen} options={HOME_OPTIONS} />
      <Screen name="Bursaries" component={BursariesScreen} />
      <Screen name="Discounts" component={DiscountsScreen} />
      <Screen name="Emergency" component={EmergencyScreen} />
    </Navigator>
  );
}
