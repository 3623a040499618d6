import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, ignoreSubmission, TODAY } from '../../../../dev/storybook/fixtures';
import { PauseSheet } from './PauseSheet';

export default {
  title: 'Tasks/Pause',
  component: PauseSheet,
  args: { isOpen: true, today: TODAY, onSubmit: ignoreSubmission, onClose: ignoreEvent },
} satisfies Meta<typeof PauseSheet>;

export const New: StoryObj<typeof PauseSheet> = {
  args: { pause: { pausedFrom: null, pausedUntil: null } },
};
