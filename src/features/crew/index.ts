import { CrewScreen } from './screens/CrewScreen';
import { ManagedPersonEditorScreen } from './screens/ManagedPersonEditorScreen';
import { RemovePersonScreen } from './screens/RemovePersonScreen';

export type CrewRouteParams = {
  Crew: undefined;
  ManagedPersonEditor: { personId?: string };
  RemovePerson: { personId: string };
};

export const crewScreens = {
  Crew: CrewScreen,
  ManagedPersonEditor: ManagedPersonEditorScreen,
  RemovePerson: RemovePersonScreen,
};
