import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { LONG_TITLE } from '../../../../dev/storybook/fixtures';
import { AREA_VIEW_ARGS, buildRecord, NOTE } from '../../../../dev/storybook/recordFixtures';
import { PrivateNotesView } from './PrivateNotesScreen.view';

export default {
  title: 'Records/PrivateNotes',
  component: PrivateNotesView,
  args: {
    ...AREA_VIEW_ARGS,
    records: [
      NOTE,
      buildRecord('note', 'other', 'Books to read', {
        body: 'Ask Priya',
        updatedAt: '2027-01-10T22:00:00.000Z',
      }),
    ],
  },
} satisfies Meta<typeof PrivateNotesView>;

type Story = StoryObj<typeof PrivateNotesView>;

export const Filled: Story = {};
export const Empty: Story = { args: { records: [] } };
export const LongText: Story = {
  args: { records: [{ ...NOTE, title: LONG_TITLE, body: LONG_TITLE }] },
};
export const ReadOnly: Story = { parameters: { isReadOnly: true } };
