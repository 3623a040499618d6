import { checklistNameSchema, type CheckItem, type ChecklistName, type SetupType } from '../rows';
import { matchesSetup } from '../setups';
import { PRE_DEPARTURE_CHECKS } from './departureChecks';
import {
  BEFORE_YOU_GO_CHECKS,
  HOME_RESET_CHECKS,
  PACK_CHECKS,
  PLAN_CHECKS,
} from './homeStageChecks';
import { ENJOY_CHECKS, PACK_DOWN_CHECKS, SET_UP_CHECKS } from './siteStageChecks';
import type { StarterGroup } from './setupGroups';

const STARTER_CHECKS: Record<ChecklistName, StarterGroup[]> = {
  preDeparture: PRE_DEPARTURE_CHECKS,
  plan: PLAN_CHECKS,
  beforeYouGo: BEFORE_YOU_GO_CHECKS,
  pack: PACK_CHECKS,
  setUp: SET_UP_CHECKS,
  enjoy: ENJOY_CHECKS,
  packDown: PACK_DOWN_CHECKS,
  homeReset: HOME_RESET_CHECKS,
};

export function listStarterCheckItems(
  setupType: SetupType,
): Pick<CheckItem, 'checklist' | 'text' | 'order'>[] {
  return checklistNameSchema.options.flatMap(checklist =>
    STARTER_CHECKS[checklist]
      .filter(group => matchesSetup(group, setupType))
      .flatMap(group => group.texts)
      .map((text, order) => ({ checklist, text, order })),
  );
}
