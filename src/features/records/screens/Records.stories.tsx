import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, LEO, LONG_TITLE, MIA, SAM } from '../../../../dev/storybook/fixtures';
import {
  AREA_VIEW_ARGS,
  buildRecord,
  CAR_INSURANCE,
  WARRANTY,
} from '../../../../dev/storybook/recordFixtures';
import { RecordsView } from './RecordsScreen.view';

export default {
  title: 'Records/Records',
  component: RecordsView,
  parameters: { tab: 'Records' },
  args: {
    ...AREA_VIEW_ARGS,
    records: [
      CAR_INSURANCE,
      WARRANTY,
      buildRecord('records', 'renewal', 'Caravan rego', {
        ownerId: SAM.id,
        renewalDate: '2027-01-08',
        isSharedWithHousehold: true,
      }),
      buildRecord('records', 'licence', 'Driver licence'),
      buildRecord('records', 'other', 'Passport', { ownerId: LEO.id }),
    ],
    filter: 'all',
    onSelectFilter: ignoreEvent,
  },
} satisfies Meta<typeof RecordsView>;

type Story = StoryObj<typeof RecordsView>;

export const Filled: Story = {};
export const Empty: Story = { args: { records: [] } };
export const EmptyCategory: Story = { args: { filter: 'manual' } };
export const LongText: Story = {
  args: {
    records: [
      {
        ...CAR_INSURANCE,
        title: LONG_TITLE,
        renewalDate: '2025-06-30',
        sharedWith: [SAM.id, MIA.id],
      },
    ],
  },
};
export const Refreshing: Story = { parameters: { isRefreshing: true } };
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };
export const TravelMode: Story = { parameters: { mode: 'travel', tab: undefined } };
