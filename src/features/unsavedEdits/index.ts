import { UnsavedEditsScreen } from './screens/UnsavedEditsScreen';

export type UnsavedEditsRouteParams = { UnsavedEdits: undefined };

export const unsavedEditsScreens = { UnsavedEdits: UnsavedEditsScreen };
