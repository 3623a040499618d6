import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AwayRouteParams } from '../features/away';
import type { CalendarRouteParams } from '../features/calendar';
import type { CrewRouteParams } from '../features/crew';
import type { MoneyRouteParams } from '../features/money';
import type { MoreRouteParams } from '../features/more';
import type { OnboardingRouteParams } from '../features/onboarding';
import type { RecordRouteParams } from '../features/records';
import type { RegularStayRouteParams } from '../features/regularStays';
import type { ReminderRouteParams } from '../features/reminders';
import type { SafetyRouteParams } from '../features/safety';
import type { SettingsRouteParams } from '../features/settings';
import type { SubscriptionRouteParams } from '../features/subscription';
import type { TaskRouteParams } from '../features/tasks';
import type { TravelRouteParams } from '../features/travel';
import type { UnsavedEditsRouteParams } from '../features/unsavedEdits';

export type FeatureRouteParams = AwayRouteParams &
  CalendarRouteParams &
  CrewRouteParams &
  MoneyRouteParams &
  MoreRouteParams &
  OnboardingRouteParams &
  RecordRouteParams &
  RegularStayRouteParams &
  ReminderRouteParams &
  SafetyRouteParams &
  SettingsRouteParams &
  SubscriptionRouteParams &
  TaskRouteParams &
  TravelRouteParams &
  UnsavedEditsRouteParams;

export type RouteName = keyof FeatureRouteParams;

export type RouteParams = FeatureRouteParams & {
  Tabs: NavigatorScreenParams<FeatureRouteParams> | undefined;
};

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export type Navigation = NativeStackNavigationProp<RouteParams>;
