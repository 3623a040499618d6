import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoverPlan } from '../../../../domain/absences/rows';
import type { Person } from '../../../../domain/crew/rows';
import { OptionSheet, Row, RowGroup, type ListOption } from '../../../components';

export type DefaultCover = Omit<CoverPlan, 'coverOverrides'>;

const SKIP_VALUE = 'skip';
const NO_DEFAULT_VALUE = 'none';

interface DefaultCoverRowProps {
  value: DefaultCover;
  candidates: Person[];
  onChange: (value: DefaultCover) => void;
}

export function DefaultCoverRow({
  value,
  candidates,
  onChange,
}: DefaultCoverRowProps): ReactElement {
  const { t } = useTranslation('away');
  const [isOpen, setIsOpen] = useState(false);
  const options: ListOption<string>[] = [
    ...candidates.map(person => ({ value: person.id, label: person.displayName, person })),
    { value: SKIP_VALUE, label: t('cover.skipEverything'), icon: faForwardStep },
  ];
  const selectedValue =
    value.defaultCoverPersonId ?? (value.isSkippedByDefault ? SKIP_VALUE : null);
  const noDefaultOption = {
    value: NO_DEFAULT_VALUE,
    label: t('cover.chooseEach'),
    icon: faListCheck,
  };

  function selectOption(optionValue: string): void {
    onChange({
      defaultCoverPersonId: candidates.find(person => person.id === optionValue)?.id ?? null,
      isSkippedByDefault: optionValue === SKIP_VALUE,
    });
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={faUsers}
          title={t('cover.everything')}
          subtitle={options.find(option => option.value === selectedValue)?.label}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <OptionSheet
        isOpen={isOpen}
        title={t('cover.everything')}
        options={selectedValue === null ? options : [...options, noDefaultOption]}
        value={selectedValue}
        onChange={selectOption}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
