import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { createContext, useContext, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Scrolls an error into view. A form supplies a new function after each submission. */
export const RevealErrorContext = createContext<((errorView: View) => void) | null>(null);

interface FieldErrorProps {
  message: string | null | undefined;
  /** Pads the message to line up inside a `RowGroup`. */
  isInRow?: boolean;
}

export function FieldError({ message, isInRow = false }: FieldErrorProps): ReactElement | null {
  const viewRef = useRef<View>(null);
  const revealError = useContext(RevealErrorContext);

  useEffect(() => {
    if (message && viewRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
      revealError?.(viewRef.current);
    }
  }, [message, revealError]);

  if (!message) {
    return null;
  }
  return (
    <View
      ref={viewRef}
      role="alert"
      collapsable={false}
      style={[styles.error, isInRow && styles.inRow]}
    >
      <Icon icon={faCircleExclamation} size={18} color="danger" />
      <Text color="danger">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  inRow: { paddingHorizontal: spacing.l, paddingBottom: spacing.m },
});
