import { CodeScreen } from './screens/CodeScreen';
import { CreateHouseholdScreen } from './screens/CreateHouseholdScreen';
import { EmailScreen } from './screens/EmailScreen';
import { JoinScreen } from './screens/JoinScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export { RegionRow } from './components/RegionRow';
export { requestEmailCode } from './requestEmailCode';
export { CodeView } from './screens/CodeScreen.view';
export { EmailView } from './screens/EmailScreen.view';
export { JoinScreen };
export { FirstSyncScreen, StorageFailureScreen } from './screens/StartupScreen';

export type OnboardingRouteParams = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
  CreateHousehold: undefined;
  Join: undefined;
  Startup: undefined;
};

export const signInScreens = {
  Welcome: WelcomeScreen,
  Email: EmailScreen,
  Code: CodeScreen,
  Join: JoinScreen,
};

export const householdSetupScreens = { CreateHousehold: CreateHouseholdScreen, Join: JoinScreen };
