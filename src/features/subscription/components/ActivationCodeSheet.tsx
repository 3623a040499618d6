import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { titleSchema } from '../../../../domain/core/fields';
import { Button, FormTextField, Sheet, useValidatedForm } from '../../../components';

const formSchema = z.object({ code: titleSchema });

interface ActivationCodeSheetProps {
  isOpen: boolean;
  /** Receives null when the Owner closes the sheet. */
  onAnswer: (code: string | null) => void;
}

/** Keeps the typed code between openings, so that a typing mistake can be corrected on Retry. */
export function ActivationCodeSheet({ isOpen, onAnswer }: ActivationCodeSheetProps): ReactElement {
  const { t } = useTranslation('subscription');
  const form = useValidatedForm(formSchema, { code: '' });
  const submitCode = (): void => void form.handleSubmit(({ code }) => onAnswer(code))();
  return (
    <Sheet
      isOpen={isOpen}
      icon={faKey}
      title={t('activationCode.title')}
      onClose={() => onAnswer(null)}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('activationCode.label')}
        hint={t('activationCode.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitCode}
      />
      <Button label={t('activationCode.submit')} onPress={submitCode} />
    </Sheet>
  );
}
