import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  CREW,
  ignoreEvent,
  LONG_NAMED_PERSON,
  LONG_TITLE,
  SAM,
} from '../../../../dev/storybook/fixtures';
import { describeErrorCode } from '../../../i18n/errorMessages';
import { InviteSheet } from '../components/InviteSheet';
import { CrewView } from './CrewScreen.view';

export default {
  title: 'Crew/Crew',
  component: CrewView,
  args: {
    householdName: 'The Taylors',
    crew: CREW,
    isGeneratingCode: false,
    errorMessage: null,
    onGenerateCode: ignoreEvent,
    onEditManagedPerson: ignoreEvent,
  },
} satisfies Meta<typeof CrewView>;

type Story = StoryObj<typeof CrewView>;

export const Filled: Story = {};
export const Alone: Story = { args: { crew: [SAM] } };
export const LongText: Story = {
  args: { householdName: LONG_TITLE, crew: [SAM, LONG_NAMED_PERSON] },
};
export const Offline: Story = {
  args: { errorMessage: describeErrorCode('network') },
  parameters: { isOffline: true },
};
export const ReadOnly: Story = { parameters: { isReadOnly: true, isOwner: true } };
export const Invite: Story = {
  render: () => <InviteSheet code="482913" householdName="The Taylors" onClose={ignoreEvent} />,
};
