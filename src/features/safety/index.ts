import { SafetyScreen, SignedInSafetyScreen } from './screens/SafetyScreen';

export type SafetyRouteParams = { Safety: undefined };

/** For the screen groups that have no household data. */
export const safetyScreens = { Safety: SafetyScreen };

export const signedInSafetyScreens = { Safety: SignedInSafetyScreen };
