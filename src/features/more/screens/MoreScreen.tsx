import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCurrentPerson, useHousehold } from '../../../sync/hooks';
import { MoreView } from './MoreScreen.view';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  return (
    <MoreView
      householdName={useHousehold().name}
      isOwner={useActor().role === 'owner'}
      hasEmail={useCurrentPerson().hasEmail}
      onOpen={routeName => navigation.push(routeName)}
    />
  );
}
