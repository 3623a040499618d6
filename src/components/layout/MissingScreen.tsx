import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** Replaces a screen whose row was deleted or unshared. */
export function MissingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('missing.title')}>
      <ScrollContent>
        <EmptyState icon={faEyeSlash} tone="neutral" message={t('missing.message')} />
      </ScrollContent>
    </Screen>
  );
}
