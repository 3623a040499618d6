import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, minHeight, radius, spacing } from '../../theme';
import { BareInput } from '../forms/BareInput';
import { FieldError } from '../forms/FieldError';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface NumberStepperProps {
  label: string;
  text: string;
  maximum: number;
  error?: string;
  onChange: (text: string) => void;
}

/** A whole number from 1 to `maximum`, stepped or typed. */
export function NumberStepper({
  label,
  text,
  maximum,
  error,
  onChange,
}: NumberStepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('recurrence');
  const { fontScale } = useWindowDimensions();
  const value = Math.round(Number(text)) || 0;
  const setValue = (nextValue: number): void =>
    onChange(String(Math.min(maximum, Math.max(1, nextValue))));
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text aria-hidden variant="label">
          {label}
        </Text>
        <View style={styles.stepper}>
          <IconButton
            icon={faMinus}
            color="primary"
            label={t('decrease', { label })}
            isDisabled={value <= 1}
            onPress={() => setValue(value - 1)}
          />
          <BareInput
            selectTextOnFocus
            aria-label={label}
            inputMode="numeric"
            returnKeyType="done"
            value={text}
            onChangeText={onChange}
            style={[styles.input, { width: minHeight.touchTarget * fontScale }]}
          />
          <IconButton
            icon={faPlus}
            color="primary"
            label={t('increase', { label })}
            isDisabled={value >= maximum}
            onPress={() => setValue(value + 1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.s },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.s,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  input: { minHeight: minHeight.touchTarget, textAlign: 'center' },
}));
