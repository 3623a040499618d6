import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { describeError } from '../../i18n/errorMessages';
import type { Tone } from '../../theme';
import { requestConfirmation, type Confirmation } from '../modals/confirmation';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import type { IconDefinition } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

export interface Consequence {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  detail: string;
}

interface DecisionScreenProps {
  title: string;
  heading: string;
  consequences: Consequence[];
  actionLabel: string;
  confirmation?: Confirmation;
  /** A rejection is shown above the button. */
  onProceed: () => Promise<void> | void;
  children?: ReactNode;
}

/** Explains a step that is hard to undo, then carries it out. */
export function DecisionScreen({
  title,
  heading,
  consequences,
  actionLabel,
  confirmation,
  onProceed,
  children,
}: DecisionScreenProps): ReactElement {
  const action = useMutation({
    async mutationFn() {
      if (confirmation === undefined || (await requestConfirmation(confirmation))) {
        await onProceed();
      }
    },
  });
  const footer = (
    <>
      <ErrorBanner message={action.error && describeError(action.error)} />
      <Button
        variant={confirmation?.isDestructive ? 'danger' : 'primary'}
        label={actionLabel}
        isBusy={action.isPending}
        onPress={action.mutate}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <RowGroup>
          {consequences.map(consequence => (
            <Row
              key={consequence.title}
              icon={consequence.icon}
              iconTone={consequence.tone}
              title={consequence.title}
              subtitle={consequence.detail}
            />
          ))}
        </RowGroup>
        {children}
      </ScrollContent>
    </Screen>
  );
}
