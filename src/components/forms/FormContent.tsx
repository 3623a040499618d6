import { useCallback, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { FIELD_CLEARANCE, KeyboardScrollView } from '../layout/KeyboardScrollView';
import { RevealErrorContext } from './FieldError';

// Shows the field that sits above its error.
const ERROR_TOP_MARGIN = 160;

interface FormContentProps {
  submitCount: number;
  footerHeight: number;
  children: ReactNode;
}

/** A form's scrolling area. After each submission it scrolls to the first error. */
export function FormContent({
  submitCount,
  footerHeight,
  children,
}: FormContentProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardScrollView>>(null);
  const contentRef = useRef<View>(null);
  const revealedSubmitCountRef = useRef(0);

  const revealError = useCallback(
    (errorView: View) => {
      if (revealedSubmitCountRef.current !== submitCount && contentRef.current) {
        revealedSubmitCountRef.current = submitCount;
        errorView.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - ERROR_TOP_MARGIN) }),
        );
      }
    },
    [submitCount],
  );

  return (
    <KeyboardScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
      </View>
    </KeyboardScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: {
    flex: 1,
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  content: { padding: spacing.l, gap: spacing.l },
}));
