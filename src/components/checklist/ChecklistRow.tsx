import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { minHeight, spacing } from '../../theme';
import { Checkbox } from '../ui/Checkbox';
import { getRowLabel, RowText, type RowTextProps } from '../ui/Row';
import { FlatTouchable } from '../ui/Touchable';

interface ChecklistRowProps extends RowTextProps {
  isChecked: boolean;
  /** Defaults to the title. */
  checkboxLabel?: string;
  /** Not a control: it is part of the area that calls `onOpen`. */
  trailing?: ReactNode;
  onCheckedChange: (isChecked: boolean) => void;
  /** Opens the item's editor or actions, so it is disabled while the household is read-only. */
  onOpen: () => void;
}

export function ChecklistRow({
  isChecked,
  checkboxLabel,
  trailing,
  onCheckedChange,
  onOpen,
  ...textProps
}: ChecklistRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Checkbox
        label={checkboxLabel ?? textProps.title}
        isChecked={isChecked}
        onChange={onCheckedChange}
      />
      <FlatTouchable
        role="button"
        aria-label={getRowLabel(textProps)}
        disabled={useIsReadOnly()}
        onPress={() => onOpen()}
        style={styles.content}
      >
        <RowText {...textProps} />
        {trailing}
      </FlatTouchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: minHeight.row, flexDirection: 'row' },
  content: {
    flex: 1,
    paddingRight: spacing.l,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
  },
});
