import type { SetupType } from '../../../domain/travel/rows';
import { BuyItemEditorScreen } from './screens/BuyItemEditorScreen';
import { BuyListScreen } from './screens/BuyListScreen';
import { CheckItemEditorScreen } from './screens/CheckItemEditorScreen';
import { ChecksScreen } from './screens/ChecksScreen';
import { PackingItemEditorScreen } from './screens/PackingItemEditorScreen';
import { PackingScreen } from './screens/PackingScreen';
import { StageChecklistsScreen } from './screens/StageChecklistsScreen';
import { TravelSetupsScreen } from './screens/TravelSetupsScreen';
import { TripDetailScreen } from './screens/TripDetailScreen';
import { TripEditorScreen } from './screens/TripEditorScreen';
import { TripExpenseEditorScreen } from './screens/TripExpenseEditorScreen';
import { TripsScreen } from './screens/TripsScreen';
import { TripStayEditorScreen } from './screens/TripStayEditorScreen';

export type TravelRouteParams = {
  Trips: undefined;
  Packing: undefined;
  BuyList: undefined;
  Checks: { tripId: string } | undefined;
  TravelSetups: undefined;
  /** `isAwayOffered` asks whether the travellers are away, after the trip was saved. */
  TripDetail: { tripId: string; isAwayOffered?: boolean };
  TripEditor: { tripId?: string };
  /** `checkIn` and `nights` are the initial values of a new stay. */
  TripStayEditor: { tripId: string; stayId?: string; checkIn?: string; nights?: number };
  TripExpenseEditor: { tripId: string; transactionId?: string };
  PackingItemEditor: { itemId: string };
  BuyItemEditor: { itemId: string };
  CheckItemEditor: { itemId: string };
  StageChecklists: { setupType: SetupType };
};

export const travelTabScreens = {
  Trips: TripsScreen,
  Packing: PackingScreen,
  BuyList: BuyListScreen,
  Checks: ChecksScreen,
};

export const travelScreens = {
  // Home mode pushes the buy list from More, and a trip pushes its pre-departure check.
  BuyList: BuyListScreen,
  Checks: ChecksScreen,
  TravelSetups: TravelSetupsScreen,
  TripDetail: TripDetailScreen,
  TripEditor: TripEditorScreen,
  TripStayEditor: TripStayEditorScreen,
  TripExpenseEditor: TripExpenseEditorScreen,
  PackingItemEditor: PackingItemEditorScreen,
  BuyItemEditor: BuyItemEditorScreen,
  CheckItemEditor: CheckItemEditorScreen,
  StageChecklists: StageChecklistsScreen,
};
