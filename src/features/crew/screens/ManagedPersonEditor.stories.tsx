import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreSubmission, JO, SAM } from '../../../../dev/storybook/fixtures';
import { ManagedPersonEditorView } from './ManagedPersonEditorScreen.view';

export default {
  title: 'Crew/ManagedPersonEditor',
  component: ManagedPersonEditorView,
  args: {
    isNew: true,
    initialValues: { displayName: '', carerId: SAM.id },
    crew: CREW,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof ManagedPersonEditorView>;

type Story = StoryObj<typeof ManagedPersonEditorView>;

export const New: Story = {};
export const Existing: Story = {
  args: { isNew: false, initialValues: { displayName: 'Leo', carerId: JO.id } },
};
