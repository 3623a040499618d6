import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent } from '../../../../dev/storybook/fixtures';
import { HelpSheet } from './HelpSheet';

export default {
  title: 'Help/Sheet',
  component: HelpSheet,
  args: { routeName: 'Week', onClose: ignoreEvent },
} satisfies Meta<typeof HelpSheet>;

type Story = StoryObj<typeof HelpSheet>;

export const Week: Story = {};
