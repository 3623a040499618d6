import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Text, type ForegroundColor } from '../../../components';
import { formatAmount } from '../../../i18n/format';
import { typography } from '../../../theme';

const TWO_LINE_HEIGHT = 2 * typography.figure.lineHeight;

interface AmountFigureProps {
  amountCents: number;
  color?: ForegroundColor;
}

/** A card's main amount. It takes a smaller style where large text would split its digits. */
export function AmountFigure({ amountCents, color }: AmountFigureProps): ReactElement {
  const [isCompact, setIsCompact] = useState(false);

  function checkHeight({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height >= TWO_LINE_HEIGHT) {
      setIsCompact(true);
    }
  }

  const amount = formatAmount(amountCents);
  if (isCompact) {
    return (
      <Text variant="title" color={color}>
        {amount}
      </Text>
    );
  }
  return (
    <View onLayout={checkHeight}>
      <Text variant="figure" color={color}>
        {amount}
      </Text>
    </View>
  );
}
