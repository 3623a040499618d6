import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useHousehold } from '../../../sync/hooks';
import { MoreView } from './MoreScreen.view';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  return (
    <MoreView
      householdName={useHousehold().name}
      isOwner={useActor().role === 'owner'}
      onOpen={routeName => navigation.push(routeName)}
    />
  );
}
