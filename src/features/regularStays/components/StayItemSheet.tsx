import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { titleSchema } from '../../../../domain/core/fields';
import type { RegularStayItem } from '../../../../domain/regularStays/rows';
import {
  Button,
  ErrorBanner,
  FormTextField,
  IconButton,
  requestConfirmation,
  Row,
  RowGroup,
  Sheet,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';

const formSchema = z.object({ text: titleSchema });

interface StayItemFormProps {
  item: RegularStayItem;
  /** The list that holds `item`, in order. */
  items: RegularStayItem[];
  onRename: (item: RegularStayItem, text: string) => Promise<void>;
  onMove: (item: RegularStayItem, targetIndex: number) => void;
  onDelete: (item: RegularStayItem) => Promise<void>;
}

function StayItemForm({
  item,
  items,
  onRename,
  onMove,
  onDelete,
}: StayItemFormProps): ReactElement {
  const { t } = useTranslation(['regularStays', 'common']);
  const form = useValidatedForm(formSchema, { text: item.text });
  const submission = useFormSubmission(form, { onSubmit: ({ text }) => onRename(item, text) });
  const index = items.indexOf(item);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('item.deleteTitle'),
      message: t('item.deleteMessage', { text: item.text }),
      confirmLabel: t('item.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      submission.runAction(() => onDelete(item));
    }
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        label={t('item.text')}
        onSubmitEditing={submission.submitForm}
      />
      <RowGroup>
        <Row
          title={t('item.position', { position: index + 1, itemCount: items.length })}
          trailing={
            <>
              <IconButton
                icon={faArrowUp}
                color="primary"
                label={t('item.moveUp')}
                isDisabled={index === 0}
                onPress={() => onMove(item, index - 1)}
              />
              <IconButton
                icon={faArrowDown}
                color="primary"
                label={t('item.moveDown')}
                isDisabled={index === items.length - 1}
                onPress={() => onMove(item, index + 1)}
              />
            </>
          }
        />
      </RowGroup>
      <ErrorBanner message={submission.errorMessage} />
      <Button
        label={t('common:actions.save')}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
      <Button
        variant="dangerSecondary"
        icon={faTrash}
        label={t('item.delete')}
        onPress={() => void confirmDeletion()}
      />
    </>
  );
}

interface StayItemSheetProps extends Omit<StayItemFormProps, 'item'> {
  /** The sheet is open while `items` hold this id. */
  itemId: string | null;
  onClose: () => void;
}

export function StayItemSheet({ itemId, onClose, ...formProps }: StayItemSheetProps): ReactElement {
  const { t } = useTranslation('regularStays');
  const item = formProps.items.find(({ id }) => id === itemId);
  return (
    <Sheet isOpen={item !== undefined} title={t('item.title')} onClose={onClose}>
      {item && <StayItemForm item={item} {...formProps} />}
    </Sheet>
  );
}
