import { CrewScreen } from './screens/CrewScreen';
import { ManagedPersonEditorScreen } from './screens/ManagedPersonEditorScreen';

export type CrewRouteParams = {
  Crew: undefined;
  ManagedPersonEditor: { personId?: string };
};

export const crewScreens = { Crew: CrewScreen, ManagedPersonEditor: ManagedPersonEditorScreen };
