import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Text } from '../../../components';
import { spacing } from '../../../theme';

const STEP_COUNT = 2;

interface StepHeaderProps {
  stepNumber: 1 | 2;
  heading: string;
  description: string;
}

export function StepHeader({ stepNumber, heading, description }: StepHeaderProps): ReactElement {
  const { t } = useTranslation('away');
  const stepText = t('step', { stepNumber, stepCount: STEP_COUNT });
  return (
    <>
      <View style={{ gap: spacing.xs }}>
        <Text variant="supporting">{stepText}</Text>
        <ProgressBar label={stepText} value={stepNumber} maximum={STEP_COUNT} />
      </View>
      <View>
        <Text role="heading" variant="display">
          {heading}
        </Text>
        <Text color="secondaryText">{description}</Text>
      </View>
    </>
  );
}
