import { useRef, useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { createThemedStyles, minHeight, radius, spacing } from '../../theme';
import { Text } from '../ui/Text';
import { BareInput, type BareInputProps, type InputHandle } from './BareInput';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<BareInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Fixed text before the value, such as a currency sign. */
  prefix?: string;
  hint?: string;
  error?: string | null;
}

function TextField({
  label,
  prefix,
  hint,
  error,
  inputRef,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const ownInputRef = useRef<InputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => ownInputRef.current?.focus()}
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <Text aria-hidden variant="supporting">
          {label}
        </Text>
        <View style={styles.valueLine}>
          {prefix !== undefined && <Text variant="label">{prefix}</Text>}
          <BareInput
            returnKeyType={inputProps.multiline ? undefined : 'done'}
            {...inputProps}
            aria-label={label}
            inputRef={input => {
              ownInputRef.current = input ?? null;
              inputRef?.(input);
            }}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          />
        </View>
      </Pressable>
      <FieldError message={error} />
      {hint !== undefined && !error && <Text variant="supporting">{hint}</Text>}
    </View>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      inputRef={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => {
  // The padding shrinks as the border grows, so that the text does not move.
  const thickBorder = {
    borderWidth: 2,
    paddingHorizontal: spacing.l - 1,
    paddingVertical: spacing.s - 1,
  };
  return {
    field: { gap: spacing.s },
    box: {
      minHeight: minHeight.twoLineRow,
      paddingHorizontal: spacing.l,
      paddingVertical: spacing.s,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    focusedBox: { ...thickBorder, borderColor: colors.primary },
    invalidBox: { ...thickBorder, borderColor: tones.danger.foreground },
    valueLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    input: { flex: 1 },
    multilineInput: { minHeight: 104, textAlignVertical: 'top' },
  };
});
