import { createThemedStyles, spacing } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1, padding: spacing.l, gap: spacing.m },
  introduction: { flexGrow: 1, paddingVertical: spacing.s, gap: spacing.s },
}));
