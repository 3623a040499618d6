import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Puts its children at opposite ends of a line, and wraps when they do not fit. */
export function SplitLine({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
    rowGap: spacing.xs,
  },
});
