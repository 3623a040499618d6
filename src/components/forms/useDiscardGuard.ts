import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../modals/confirmation';
import type { FormSubmission } from './useFormSubmission';

/** Asks before Back, a swipe or Android's Back discards changes. Saving and deleting leave freely. */
export function useDiscardGuard(
  { isDirty, isRunningRef }: FormSubmission,
  isEnabled: boolean,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(isEnabled && isDirty, ({ data: { action } }) => {
    if (isRunningRef.current) {
      navigation.dispatch(action);
      return;
    }
    void requestConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(action));
  });
}
