import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Room for a field's border and its error message below the caret.
export const FIELD_CLEARANCE = 64;

/** Keeps the focused field above the keyboard. */
export function KeyboardScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      {...props}
      keyboardShouldPersistTaps="handled"
    />
  );
}
