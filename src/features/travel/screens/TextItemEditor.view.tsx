import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { listItemFields } from '../../../../domain/travel/rows';
import {
  FormTextField,
  RowGroup,
  SwitchRow,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { ItemFormScreen } from '../components/ItemFormScreen';

const formSchema = z.object({ text: listItemFields.text, shouldKeep: z.boolean() });
export type TextItemValues = z.output<typeof formSchema>;

interface TextItemEditorViewProps {
  text: string;
  /** Offers to keep the item for future trips. */
  keepLabel?: string;
  deleteMessage: string;
  onSubmit: (values: TextItemValues) => Promise<void>;
  onDelete: () => Promise<void>;
}

/** The view of both the buy item editor and the check item editor. */
export function TextItemEditorView({
  text,
  keepLabel,
  onSubmit,
  ...deleteProps
}: TextItemEditorViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const form = useValidatedForm(formSchema, { text, shouldKeep: false });
  const submission = useFormSubmission(form, { onSubmit });
  const shouldKeep = useController({ control: form.control, name: 'shouldKeep' }).field;
  return (
    <ItemFormScreen submission={submission} {...deleteProps}>
      <FormTextField
        control={form.control}
        name="text"
        label={t('itemEditor.text')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      {keepLabel !== undefined && (
        <RowGroup>
          <SwitchRow
            icon={faThumbtack}
            label={keepLabel}
            value={shouldKeep.value}
            onChange={shouldKeep.onChange}
          />
        </RowGroup>
      )}
    </ItemFormScreen>
  );
}
