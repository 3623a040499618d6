import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import type { IconDefinition } from '../ui/Icon';
import { Row } from '../ui/Row';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconDefinition;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      icon={icon}
      title={label}
      subtitle={description}
      trailing={
        <Switch
          // Switch ignores aria-label.
          accessibilityLabel={label}
          hitSlop={12}
          value={value}
          onValueChange={onChange}
          thumbColor="#FFFFFF"
          trackColor={{ false: colors.outline, true: colors.primary }}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
