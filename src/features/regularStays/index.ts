import { RegularStayEditorScreen } from './screens/RegularStayEditorScreen';
import { RegularStayScreen } from './screens/RegularStayScreen';
import { RegularStaysScreen } from './screens/RegularStaysScreen';

export type RegularStayRouteParams = {
  RegularStays: undefined;
  RegularStay: { stayId: string };
  RegularStayEditor: { stayId?: string };
};

export const regularStayScreens = {
  RegularStays: RegularStaysScreen,
  RegularStay: RegularStayScreen,
  RegularStayEditor: RegularStayEditorScreen,
};
