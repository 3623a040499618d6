import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface EditButtonProps {
  /** Names what is edited, such as "Edit trip". */
  accessibilityLabel?: string;
  onPress: () => void;
}

/** The title bar action that opens the editor of a detail screen. */
export function EditButton(props: EditButtonProps): ReactElement {
  const { t } = useTranslation();
  return <Button {...props} variant="plain" icon={faPen} label={t('actions.edit')} />;
}
