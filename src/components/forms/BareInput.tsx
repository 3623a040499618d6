import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, fontFamily, typography, useTheme } from '../../theme';
import { IsInSheetContext } from '../modals/sheetState';

export interface InputHandle {
  focus: () => void;
}

export interface BareInputProps extends TextInputProps {
  inputRef?: (input: InputHandle | null | undefined) => void;
}

/** A themed text input without a label or border. It also works inside a `Sheet`. */
export function BareInput({ inputRef, style, ...props }: BareInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputProps: TextInputProps = {
    placeholderTextColor: colors.outline,
    cursorColor: colors.primary,
    keyboardAppearance: scheme,
    ...props,
    style: [useStyles().input, !props.value && { fontFamily: fontFamily.regular }, style],
  };
  return useContext(IsInSheetContext) ? (
    <BottomSheetTextInput {...inputProps} ref={inputRef} />
  ) : (
    <TextInput {...inputProps} ref={inputRef} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The surrounding field draws the focus indicator.
  input: {
    minWidth: 0,
    minHeight: 28,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamily.medium,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
