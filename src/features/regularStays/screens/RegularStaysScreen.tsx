import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useRows } from '../../../sync/hooks';
import { RegularStaysView } from './RegularStaysScreen.view';

export function RegularStaysScreen({ navigation }: ScreenProps<'RegularStays'>): ReactElement {
  const stays = useRows('regularStays');
  return (
    <RegularStaysView
      stays={[...stays].sort((left, right) => left.name.localeCompare(right.name))}
      items={useRows('regularStayItems')}
      onOpenStay={stayId => navigation.navigate('RegularStay', { stayId })}
      onAddStay={() => navigation.navigate('RegularStayEditor', {})}
    />
  );
}
