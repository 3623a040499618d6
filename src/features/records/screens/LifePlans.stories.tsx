import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { LONG_TITLE } from '../../../../dev/storybook/fixtures';
import { AREA_VIEW_ARGS, buildRecord } from '../../../../dev/storybook/recordFixtures';
import { LifePlansView } from './LifePlansScreen.view';

export default {
  title: 'Records/LifePlans',
  component: LifePlansView,
  args: {
    ...AREA_VIEW_ARGS,
    records: [
      buildRecord('lifeplan', 'documents', 'Will and passports', {
        body: 'Blue folder, top drawer',
      }),
    ],
  },
} satisfies Meta<typeof LifePlansView>;

type Story = StoryObj<typeof LifePlansView>;

export const Filled: Story = {};
export const Empty: Story = { args: { records: [] } };
export const LongText: Story = {
  args: { records: [buildRecord('lifeplan', 'wishes', LONG_TITLE)] },
};
export const ReadOnly: Story = { args: { records: [] }, parameters: { isReadOnly: true } };
