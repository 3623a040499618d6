import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemLinesSchema } from '../../../domain/checklists/checklist';
import { describeError, describeValidationIssue } from '../../i18n/errorMessages';
import { createThemedStyles, fontFamily, minHeight, radius, spacing, useTheme } from '../../theme';
import { BareInput } from '../forms/BareInput';
import { FieldError } from '../forms/FieldError';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

const MAX_VISIBLE_LINE_COUNT = 6;

interface AddItemRowProps {
  label?: string;
  /** Receives one text for each typed or pasted line. */
  onAdd: (texts: string[]) => Promise<void>;
}

/** The row that adds items to a checklist. Omit it while the household is read-only. */
export function AddItemRow({ label, onAdd }: AddItemRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const fieldLabel = label ?? t('checklist.addItem');

  function addItems(): void {
    const result = itemLinesSchema.safeParse(text, { error: describeValidationIssue });
    setErrorMessage(result.error?.issues[0]?.message);
    if (!result.success || result.data.length === 0) {
      return;
    }
    // Clearing first makes a double tap add once.
    setText('');
    onAdd(result.data).catch((error: unknown) => {
      setText(text);
      setErrorMessage(describeError(error));
    });
  }

  function changeText(nextText: string): void {
    // Some keyboards insert a line break for Return instead of submitting.
    if (nextText === `${text}\n`) {
      addItems();
    } else {
      setText(nextText);
    }
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.circle}>
          <Icon icon={faPlus} size={16} color="primary" />
        </View>
        {/* A single-line input would turn the line breaks of a pasted list into spaces. */}
        <BareInput
          multiline
          numberOfLines={MAX_VISIBLE_LINE_COUNT}
          submitBehavior="submit"
          returnKeyType="done"
          aria-label={fieldLabel}
          placeholder={fieldLabel}
          placeholderTextColor={colors.primary}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={addItems}
          style={styles.input}
        />
        {text.trim() !== '' && (
          <Button variant="plain" label={t('actions.add')} onPress={addItems} />
        )}
      </View>
      <FieldError message={errorMessage} isInRow />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: minHeight.row,
    paddingLeft: spacing.l,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
  },
  circle: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    flex: 1,
    paddingTop: spacing.l,
    paddingBottom: spacing.l,
    fontFamily: fontFamily.semiBold,
  },
}));
