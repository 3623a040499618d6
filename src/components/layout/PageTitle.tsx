import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Text } from '../ui/Text';
import { useScreenChrome } from './screenChrome';

/** A tab's large title. On a pushed screen the title bar shows the title, and this only the subtitle. */
export const PageTitle = memo(function PageTitle({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { onBack, isRefreshing } = useScreenChrome();
  const subtitleText = subtitle === undefined ? null : <Text variant="supporting">{subtitle}</Text>;
  if (onBack) {
    return subtitleText;
  }
  return (
    <View>
      <View style={styles.titleLine}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {isRefreshing && (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('banners.refreshing')}
            color={colors.primary}
          />
        )}
      </View>
      {subtitleText}
    </View>
  );
});

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.m,
  },
});
