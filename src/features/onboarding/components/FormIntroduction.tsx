import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Text, type IconDefinition } from '../../../components';
import { spacing } from '../../../theme';

interface FormIntroductionProps {
  icon?: IconDefinition;
  heading: string;
  description: string;
}

export function FormIntroduction({
  icon,
  heading,
  description,
}: FormIntroductionProps): ReactElement {
  return (
    <View style={{ gap: spacing.s, paddingVertical: spacing.s }}>
      {icon && <IconTile icon={icon} isLarge />}
      <Text role="heading" variant="display">
        {heading}
      </Text>
      <Text color="secondaryText">{description}</Text>
    </View>
  );
}
