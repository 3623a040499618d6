import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../../../domain/core/ids';
import { listCategorySetupTypes } from '../../../../domain/travel/packing';
import { showErrorToast, showToast } from '../../../components';
import type { Navigation } from '../../../navigation/types';
import { useMutate } from '../../../sync/hooks';

export interface PackingActions {
  onAdd: (category: string, texts: string[]) => Promise<void>;
  onPackedChange: (id: string, packed: boolean) => void;
  onOpen: (id: string) => void;
}

/**
 * A null `tripId` selects the permanent list. The result keeps its identity, so that memoised rows
 * do not render again.
 */
export function usePackingActions(tripId: string | null): PackingActions {
  const { t } = useTranslation('travel');
  const mutate = useMutate();
  const navigation = useNavigation<Navigation>();
  return useMemo(() => {
    async function keepItems(items: { id: string }[]): Promise<void> {
      for (const { id } of items) {
        await mutate('keepPackingItem', { id });
      }
      showToast(t('packing.kept'));
    }

    return {
      async onAdd(category, texts) {
        const setupTypes = listCategorySetupTypes(category);
        const items = texts.map(text => ({ id: createId(), tripId, category, text, setupTypes }));
        for (const item of items) {
          await mutate('createPackingItem', item);
        }
        if (tripId !== null) {
          showToast(t('packing.added'), {
            label: t('packing.keep'),
            onPress: () => void keepItems(items).catch(showErrorToast),
          });
        }
      },
      onPackedChange: (id, packed) =>
        void mutate('updatePackingItem', { id, packed }).catch(showErrorToast),
      onOpen: itemId => navigation.navigate('PackingItemEditor', { itemId }),
    };
  }, [mutate, navigation, t, tripId]);
}
