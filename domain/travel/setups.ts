import { deriveId } from '../core/ids';
import type { Table } from '../core/tables';
import { SETUP_TYPES, type SetupType } from './rows';

export function getTravelSetupId(setupType: SetupType): string {
  return deriveId('travelSetup', setupType);
}

export function matchesSetup(
  { setupTypes }: { setupTypes: readonly SetupType[] },
  setupType: SetupType,
): boolean {
  return setupTypes.length === 0 || setupTypes.includes(setupType);
}

export function listSelectedSetupTypes(travelSetups: Table<'travelSetups'>): SetupType[] {
  return SETUP_TYPES.filter(setupType => travelSetups.get(getTravelSetupId(setupType))?.isSelected);
}

export function toggleSetupType(
  setupTypes: readonly SetupType[],
  setupType: SetupType,
): SetupType[] {
  return setupTypes.includes(setupType)
    ? setupTypes.filter(otherType => otherType !== setupType)
    : [...setupTypes, setupType];
}
