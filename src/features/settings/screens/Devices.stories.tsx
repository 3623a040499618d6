import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, TIMEZONE } from '../../../../dev/storybook/fixtures';
import { describeErrorCode } from '../../../i18n/errorMessages';
import { DevicesView } from './DevicesScreen.view';

export default {
  title: 'Settings/Devices',
  component: DevicesView,
  args: {
    devices: null,
    errorMessage: null,
    timezone: TIMEZONE,
    onRetry: ignoreEvent,
    onRevoke: ignoreEvent,
  },
} satisfies Meta<typeof DevicesView>;

type Story = StoryObj<typeof DevicesView>;

export const FirstLoad: Story = {};
export const Filled: Story = {
  args: {
    devices: [
      { id: '1', deviceName: 'Pixel 9', createdAt: '2027-01-10T22:00:00.000Z', isCurrent: true },
      { id: '2', deviceName: 'iPhone', createdAt: '2026-03-02T01:00:00.000Z', isCurrent: false },
    ],
  },
};
export const Offline: Story = {
  args: { errorMessage: describeErrorCode('network') },
  parameters: { isOffline: true },
};
