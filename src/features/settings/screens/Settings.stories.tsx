import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  ignoreEvent,
  ignoreSubmission,
  LONG_NAMED_PERSON,
  SAM,
  TIMEZONE,
} from '../../../../dev/storybook/fixtures';
import licences from '../licences.json';
import { AboutView } from './AboutScreen.view';
import { HouseholdEditorView } from './HouseholdEditorScreen.view';
import { NameEditorView } from './NameEditorScreen.view';
import { SettingsView } from './SettingsScreen.view';

export default {
  title: 'Settings/Settings',
  component: SettingsView,
  args: {
    person: SAM,
    email: 'sam@example.com',
    householdName: 'The Taylors',
    subscriptionStatus: 'active',
    isAlone: false,
    colorScheme: 'system',
    onColorSchemeChange: ignoreEvent,
    onOpen: ignoreEvent,
    onExport: ignoreSubmission,
    onSignOut: ignoreEvent,
  },
} satisfies Meta<typeof SettingsView>;

type Story = StoryObj<typeof SettingsView>;

export const Owner: Story = {};
export const MemberWithoutEmail: Story = { args: { person: LONG_NAMED_PERSON, email: null } };
export const ReadOnly: Story = {
  args: { subscriptionStatus: 'expired' },
  parameters: { isReadOnly: true, isOwner: true },
};
export const NameEditor: Story = {
  render: () => <NameEditorView displayName="Sam" onSubmit={ignoreSubmission} />,
};
export const HouseholdEditor: Story = {
  render: () => (
    <HouseholdEditorView
      initialValues={{ name: 'The Taylors', region: 'NSW', timezone: TIMEZONE }}
      onSubmit={ignoreSubmission}
    />
  ),
};
export const About: Story = { render: () => <AboutView version="1.0.0" licences={licences} /> };
