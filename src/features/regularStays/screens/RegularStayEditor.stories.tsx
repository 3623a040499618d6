import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission } from '../../../../dev/storybook/fixtures';
import { NAN_STAY } from '../../../../dev/storybook/regularStayFixtures';
import { RegularStayEditorView } from './RegularStayEditorScreen.view';

export default {
  title: 'RegularStays/Editor',
  component: RegularStayEditorView,
  args: { initialValues: { name: '', frequency: '' }, onSubmit: ignoreSubmission },
} satisfies Meta<typeof RegularStayEditorView>;

type Story = StoryObj<typeof RegularStayEditorView>;

export const New: Story = {};
export const Existing: Story = { args: { initialValues: NAN_STAY, onDelete: ignoreSubmission } };
