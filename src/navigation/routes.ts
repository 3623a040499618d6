import type { ComponentType } from 'react';
import { awayScreens } from '../features/away';
import { CalendarScreen, calendarScreens } from '../features/calendar';
import { crewScreens } from '../features/crew';
import { moneyScreens } from '../features/money';
import { MoreScreen } from '../features/more';
import {
  FirstSyncScreen,
  householdSetupScreens,
  JoinScreen,
  signInScreens,
  StorageFailureScreen,
} from '../features/onboarding';
import { recordScreens } from '../features/records';
import { regularStayScreens } from '../features/regularStays';
import { reminderScreens } from '../features/reminders';
import { safetyScreens, signedInSafetyScreens } from '../features/safety';
import { settingsScreens } from '../features/settings';
import { subscriptionScreens } from '../features/subscription';
import { taskScreens, WeekScreen } from '../features/tasks';
import { travelScreens, travelTabScreens } from '../features/travel';
import { unsavedEditsScreens } from '../features/unsavedEdits';
import type { RouteName, ScreenProps } from './types';

/** The first screen of each group is the one that opens. */
type ScreenGroup = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

export const SCREEN_GROUPS = {
  signedOut: { ...signInScreens, ...safetyScreens },
  withoutHousehold: { ...householdSetupScreens, ...safetyScreens },
  storageFailed: { Startup: StorageFailureScreen, ...safetyScreens },
  firstSync: { Startup: FirstSyncScreen, ...safetyScreens },
  unsubscribed: {
    ...subscriptionScreens,
    ...settingsScreens,
    ...signedInSafetyScreens,
    Join: JoinScreen,
    ReminderSettings: reminderScreens.ReminderSettings,
  },
  tabs: {
    Week: WeekScreen,
    Calendar: CalendarScreen,
    Money: moneyScreens.Money,
    Records: recordScreens.Records,
    ...travelTabScreens,
    More: MoreScreen,
  },
  /** Pushed above the tabs. */
  signedIn: {
    Join: JoinScreen,
    ...awayScreens,
    ...calendarScreens,
    ...crewScreens,
    ...moneyScreens,
    ...recordScreens,
    ...regularStayScreens,
    ...reminderScreens,
    ...settingsScreens,
    ...signedInSafetyScreens,
    ...subscriptionScreens,
    ...taskScreens,
    ...travelScreens,
    ...unsavedEditsScreens,
  },
} satisfies Record<string, ScreenGroup>;
