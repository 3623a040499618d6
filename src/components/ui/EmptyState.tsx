import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { spacing, type Tone } from '../../theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import type { IconDefinition } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconDefinition;
  tone?: Tone;
  message: string;
  detail?: string;
  /** An edit, so it is hidden while the household is read-only. */
  action?: Action;
}

export function EmptyState({ icon, tone, message, detail, action }: EmptyStateProps): ReactElement {
  const isReadOnly = useIsReadOnly();
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Text variant="button" align="center">
        {message}
      </Text>
      {detail !== undefined && (
        <Text variant="supporting" align="center">
          {detail}
        </Text>
      )}
      {action && !isReadOnly && <Button {...action} style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  button: { maxWidth: '100%', marginTop: spacing.xs },
});
