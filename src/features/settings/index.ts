import { AboutScreen } from './screens/AboutScreen';
import { AccountCodeScreen, AccountEmailScreen } from './screens/AccountEmailScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { HouseholdEditorScreen } from './screens/HouseholdEditorScreen';
import { LeaveHouseholdScreen } from './screens/LeaveHouseholdScreen';
import { NameEditorScreen } from './screens/NameEditorScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SwitchHouseholdScreen } from './screens/SwitchHouseholdScreen';
import { TransferOwnershipScreen } from './screens/TransferOwnershipScreen';

export { EmailPrompt } from './components/EmailPrompt';
export { NewMemberEmailPrompt } from './components/NewMemberEmailPrompt';

export type SettingsRouteParams = {
  Settings: undefined;
  NameEditor: undefined;
  AccountEmail: undefined;
  AccountCode: { email: string };
  Devices: undefined;
  HouseholdEditor: undefined;
  TransferOwnership: undefined;
  SwitchHousehold: undefined;
  LeaveHousehold: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export const settingsScreens = {
  Settings: SettingsScreen,
  NameEditor: NameEditorScreen,
  AccountEmail: AccountEmailScreen,
  AccountCode: AccountCodeScreen,
  Devices: DevicesScreen,
  HouseholdEditor: HouseholdEditorScreen,
  TransferOwnership: TransferOwnershipScreen,
  SwitchHousehold: SwitchHouseholdScreen,
  LeaveHousehold: LeaveHouseholdScreen,
  DeleteAccount: DeleteAccountScreen,
  About: AboutScreen,
};
