import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, type FormSubmission } from '../../../components';

interface ItemFormScreenProps {
  submission: FormSubmission;
  deleteMessage: string;
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** The editor of a packing, buy or check item. */
export function ItemFormScreen({
  deleteMessage,
  onDelete,
  ...formProps
}: ItemFormScreenProps): ReactElement {
  const { t } = useTranslation('travel');
  return (
    <FormScreen
      {...formProps}
      title={t('itemEditor.title')}
      submitLabel={t('itemEditor.save')}
      deleteAction={{
        label: t('itemEditor.delete'),
        confirmation: { title: t('itemEditor.deleteTitle'), message: deleteMessage },
        onDelete,
      }}
    />
  );
}
