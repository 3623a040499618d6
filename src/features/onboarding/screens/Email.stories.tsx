import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission } from '../../../../dev/storybook/fixtures';
import locale from '../locales/en.json';
import { EmailView } from './EmailScreen.view';

export default {
  title: 'Onboarding/Email',
  component: EmailView,
  args: {
    title: locale.email.title,
    description: locale.email.description,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof EmailView>;

type Story = StoryObj<typeof EmailView>;

export const Empty: Story = {};
