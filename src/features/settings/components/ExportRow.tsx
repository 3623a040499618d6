import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row, showErrorToast } from '../../../components';
import { useTheme } from '../../../theme';

export function ExportRow({ onExport }: { onExport: () => Promise<void> }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { colors } = useTheme();
  const { isPending, mutate: startExport } = useMutation({
    mutationFn: onExport,
    onError: showErrorToast,
  });
  return (
    <Row
      icon={faFileExport}
      title={t('export.title')}
      subtitle={t('export.description')}
      trailing={
        isPending ? (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common:loading')}
            color={colors.primary}
          />
        ) : undefined
      }
      onPress={isPending ? undefined : startExport}
    />
  );
}
