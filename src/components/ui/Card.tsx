import { memo, Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

export const Divider = memo(function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
});

/** A card of a few rows with dividers between them. A long list uses `CardList`. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.l, gap: spacing.m },
  divider: { height: 1, marginHorizontal: spacing.l, backgroundColor: colors.divider },
}));
