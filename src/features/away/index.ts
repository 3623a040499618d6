import type { AbsencePeriod } from '../../../domain/absences/rows';
import { AbsenceCoverScreen } from './screens/AbsenceCoverScreen';
import { AbsenceEditorScreen } from './screens/AbsenceEditorScreen';
import { AwayScreen } from './screens/AwayScreen';

export { TripAwayOffer } from './components/TripAwayOffer';

export type AwayRouteParams = {
  Away: undefined;
  /** Without `absenceId`, the other parameters prefill a new absence. */
  AbsenceEditor: { absenceId?: string } & Partial<AbsencePeriod>;
  /** The editor's second step. */
  AbsenceCover: { absenceId?: string; period: AbsencePeriod };
};

export const awayScreens = {
  Away: AwayScreen,
  AbsenceEditor: AbsenceEditorScreen,
  AbsenceCover: AbsenceCoverScreen,
};
