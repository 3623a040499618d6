import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';

interface MoreDetailsProps {
  /** Pass true when an optional field already has a value. */
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** Holds a form's optional fields. It never closes again, so that it cannot hide an error. */
export function MoreDetails({ isInitiallyOpen = false, children }: MoreDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (!isOpen) {
    return (
      <Button
        variant="plain"
        icon={faChevronDown}
        label={t('form.moreDetails')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Section title={t('form.moreDetails')}>
      <View style={{ gap: spacing.l }}>{children}</View>
    </Section>
  );
}
