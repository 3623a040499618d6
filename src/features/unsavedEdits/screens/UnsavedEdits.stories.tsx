import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, LONG_TITLE } from '../../../../dev/storybook/fixtures';
import { buildPhotoUri } from '../../../../dev/storybook/recordFixtures';
import { describeErrorCode } from '../../../i18n/errorMessages';
import { UnsavedEditsView } from './UnsavedEditsScreen.view';

export default {
  title: 'UnsavedEdits/List',
  component: UnsavedEditsView,
  args: { edits: [], onRetry: ignoreEvent, onDiscard: ignoreEvent },
} satisfies Meta<typeof UnsavedEditsView>;

type Story = StoryObj<typeof UnsavedEditsView>;

export const Empty: Story = {};
export const Filled: Story = {
  args: {
    edits: [
      {
        id: '1',
        action: 'Add a task',
        editedAt: '11 January 2027 · 9:12 am',
        contentLines: [LONG_TITLE, '12 January 2027'],
        reason: describeErrorCode('unknown_person'),
      },
    ],
  },
  parameters: { failedEditCount: 1 },
};
export const Photo: Story = {
  args: {
    edits: [
      {
        id: 'photo',
        action: 'Add a photo',
        editedAt: '11 January 2027 · 9:05 am',
        contentLines: ['Dishwasher'],
        photoUri: buildPhotoUri('#8A7560'),
        reason: describeErrorCode('photo_limit_reached'),
      },
    ],
  },
};
