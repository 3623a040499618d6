import { SETUP_TYPES, type SetupType } from '../../../../domain/travel/rows';
import { listSelectedSetupTypes } from '../../../../domain/travel/setups';
import { useMutate, useTable } from '../../../sync/hooks';

interface TravelSetups {
  selectedSetupTypes: SetupType[];
  saveSetupTypes: (setupTypes: SetupType[], previousSetupTypes: SetupType[]) => Promise<void>;
}

export function useTravelSetups(): TravelSetups {
  const mutate = useMutate();

  /** Sends only the differences, so that the answers of two phones combine. */
  async function saveSetupTypes(
    setupTypes: SetupType[],
    previousSetupTypes: SetupType[],
  ): Promise<void> {
    for (const setupType of SETUP_TYPES) {
      const isSelected = setupTypes.includes(setupType);
      if (isSelected !== previousSetupTypes.includes(setupType)) {
        await mutate('setTravelSetup', { setupType, isSelected });
      }
    }
  }

  return { selectedSetupTypes: listSelectedSetupTypes(useTable('travelSetups')), saveSetupTypes };
}
