import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SavedDiscount } from '../domain/discounts';

export type TabRoutes = {
  Home: undefined;
  Bursaries: undefined;
  Discounts: undefined;
  Emergency: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  ProfileSetup: undefined;
  Recovery: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Scan: { startAt: 'otherCosts' } | undefined;
  /** The latest scan, unless an older one is named. */
  ScanResult: { scanId: string } | undefined;
  ScanHistory: undefined;
  SubscriptionAudit: undefined;
  MakeItLast: undefined;
  BursaryDetail: { fundId: string };
  Applications: undefined;
  ApplicationEditor: { applicationId: string };
  AddFund: undefined;
  DiscountDetail: SavedDiscount;
  /** Emergency outside the tabs, for before onboarding and for a damaged database. */
  Help: undefined;
  Guide: { guideId: string };
  Settings: undefined;
  ProfileEditor: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;
