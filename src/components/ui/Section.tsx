import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  detail?: string;
}

export const SectionTitle = memo(function SectionTitle({
  title,
  detail,
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail !== undefined && <Text variant="supporting">{detail}</Text>}
    </View>
  );
});

export function Section({
  children,
  ...titleProps
}: SectionTitleProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle {...titleProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
  },
  section: { gap: spacing.s },
});
