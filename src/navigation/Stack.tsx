import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from '../context/MotionContext';
import { ApplicationEditorScreen } from '../screens/applicationEditor/ApplicationEditorScreen';
import { AddFundScreen } from '../screens/applications/AddFundScreen';
import { ApplicationsScreen } from '../screens/applications/ApplicationsScreen';
import { SubscriptionAuditScreen } from '../screens/audit/SubscriptionAuditScreen';
import { BursaryDetailScreen } from '../screens/bursaries/BursaryDetailScreen';
import { DiscountDetailScreen } from '../screens/discounts/DiscountDetailScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { GuideScreen } from '../screens/emergency/GuideScreen';
import { ScanHistoryScreen } from '../screens/history/ScanHistoryScreen';
import { MakeItLastScreen } from '../screens/makeItLast/MakeItLastScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { ScanResultScreen } from '../screens/result/ScanResultScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { HEADER_OPTIONS, screenLayout } from './chrome';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

interface Props {
  firstRoute: keyof StackRoutes;
}

export function Stack({ firstRoute }: Props): ReactElement {
  const reducedMotion = useReducedMotion();
  return (
    <Navigator
      initialRouteName={firstRoute}
      screenLayout={screenLayout}
      screenOptions={{
        ...HEADER_OPTIONS,
        headerBackButtonDisplayMode: 'minimal',
        headerBackButtonMenuEnabled: false,
        animation: reducedMotion ? 'none' : 'default',
      }}
    >
      <Screen
        name="Welcome"
        component={WelcomeScreen}
        options={{ title: 'Termpenny' }}
      />
      <Screen
        name="ProfileSetup"
        component={ProfileSetupScreen}
        options={{ title: 'About you' }}
      />
      <Screen
        name="Recovery"
        component={RecoveryScreen}
        options={{ title: 'Termpenny' }}
      />
      <Screen
        name="Tabs"
        component={Tabs}
        options={{ title: 'Termpenny', headerShown: false }}
      />
      <Screen
        name="Scan"
        component={ScanScreen}
        options={{
          title: 'Scan',
          headerBackVisible: false,
          headerLeft: () => null,
        }}
      />
      <Screen
        name="ScanResult"
        component={ScanResultScreen}
        options={{ title: 'Your result' }}
      />
      <Screen
        name="ScanHistory"
        component={ScanHistoryScreen}
        options={{ title: 'Scan history' }}
      />
      <Screen
        name="SubscriptionAudit"
        component={SubscriptionAuditScreen}
        options={{ title: 'Subscription audit' }}
      />
      <Screen
        name="MakeItLast"
        component={MakeItLastScreen}
        options={{ title: 'Make it last' }}
      />
      <Screen
        name="BursaryDetail"
        component={BursaryDetailScreen}
        options={{ title: 'Fund' }}
      />
      <Screen
        name="Applications"
        component={ApplicationsScreen}
        options={{ title: 'My applications' }}
      />
      <Screen
        name="ApplicationEditor"
        component={ApplicationEditorScreen}
        options={{ title: 'Application' }}
      />
      <Screen
        name="AddFund"
        component={AddFundScreen}
        options={{ title: 'Add a fund' }}
      />
      <Screen
        name="ProfileEditor"
        component={ProfileEditorScreen}
        options={{ title: 'About you' }}
      />
      <Screen
        name="Help"
        component={EmergencyScreen}
        options={{ title: 'Emergency' }}
      />
      <Screen
        name="Guide"
        component={GuideScreen}
        options={{ title: 'What to do' }}
      />
      <Screen
        name="DiscountDetail"
        component={DiscountDetailScreen}
        options={{ title: 'Discount' }}
      />
      <Screen name="Settings" component={SettingsScreen} />
      <Screen name="About" component={AboutScreen} />
    </Navigator>
  );
}
