import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, SAM } from '../../../../dev/storybook/fixtures';
import { ReminderSettingsView } from './ReminderSettingsScreen.view';

export default {
  title: 'Reminders/Settings',
  component: ReminderSettingsView,
  args: { settings: SAM, status: 'ready', onChange: ignoreEvent, onResolve: ignoreEvent },
} satisfies Meta<typeof ReminderSettingsView>;

type Story = StoryObj<typeof ReminderSettingsView>;

export const Ready: Story = {};
export const QuietHoursOff: Story = { args: { settings: { ...SAM, quietStart: '07:00' } } };
export const PermissionNotRequested: Story = { args: { status: 'undetermined' } };
export const PermissionDenied: Story = {
  args: { status: 'denied', settings: { ...SAM, allowImportant: false } },
};
export const ExactAlarmsDenied: Story = { args: { status: 'inexact' } };
export const SchedulingFailed: Story = { args: { status: 'failed' } };
export const OfflineAndReadOnly: Story = { parameters: { isOffline: true, isReadOnly: true } };
