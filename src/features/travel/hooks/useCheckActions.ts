import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { createId } from '../../../../domain/core/ids';
import type { CheckScope } from '../../../../domain/travel/checks';
import type { ChecklistName } from '../../../../domain/travel/rows';
import { showErrorToast } from '../../../components';
import type { Navigation } from '../../../navigation/types';
import { useMutate } from '../../../sync/hooks';

export interface CheckActions {
  onAdd: (scope: CheckScope, checklist: ChecklistName, texts: string[]) => Promise<void>;
  onCheckedChange: (id: string, done: boolean) => void;
  onOpen: (id: string) => void;
  onReset: (scope: CheckScope) => Promise<void>;
}

/** The result keeps its identity, so that memoised rows do not render again. */
export function useCheckActions(): CheckActions {
  const mutate = useMutate();
  const navigation = useNavigation<Navigation>();
  return useMemo(
    () => ({
      async onAdd(scope, checklist, texts) {
        for (const text of texts) {
          await mutate('createCheckItem', { id: createId(), ...scope, checklist, text });
        }
      },
      onCheckedChange: (id, done) =>
        void mutate('updateCheckItem', { id, done }).catch(showErrorToast),
      onOpen: itemId => navigation.navigate('CheckItemEditor', { itemId }),
      onReset: ({ tripId, setupType }) =>
        tripId === null
          ? mutate('resetSetupChecks', { setupType })
          : mutate('resetTripChecks', { id: tripId }),
    }),
    [mutate, navigation],
  );
}
