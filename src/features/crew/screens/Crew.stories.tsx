import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  CREW,
  HOUSEHOLD_ID,
  ignoreEvent,
  ignoreSubmission,
  JO,
  LEO,
  MIA,
  LONG_NAMED_PERSON,
  LONG_TITLE,
  SAM,
} from '../../../../dev/storybook/fixtures';
import { describeErrorCode } from '../../../i18n/errorMessages';
import { InviteSheet } from '../components/InviteSheet';
import { PersonSheet } from '../components/PersonSheet';
import { CrewView } from './CrewScreen.view';
import { RemovePersonView } from './RemovePersonScreen.view';

export default {
  title: 'Crew/Crew',
  component: CrewView,
  args: {
    householdName: 'The Taylors',
    crew: CREW,
    invites: [],
    now: new Date('2027-01-10T22:00:00Z'),
    isGeneratingCode: false,
    errorMessage: null,
    onGenerateCode: ignoreEvent,
    onShowCode: ignoreEvent,
    onRevokeInvite: ignoreEvent,
    onSelectPerson: ignoreEvent,
    onAddManagedPerson: ignoreEvent,
  },
} satisfies Meta<typeof CrewView>;

type Story = StoryObj<typeof CrewView>;

export const Filled: Story = {
  args: {
    invites: [
      {
        id: '1',
        householdId: HOUSEHOLD_ID,
        code: '482913',
        createdBy: SAM.id,
        expiresAt: '2027-01-12T05:00:00.000Z',
        usedBy: null,
      },
    ],
  },
};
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

export const PersonActions: Story = {
  render: () => <PersonSheet person={LEO} onOpen={ignoreEvent} onClose={ignoreEvent} />,
};
export const RemoveMember: Story = {
  render: () => (
    <RemovePersonView
      person={JO}
      successors={[SAM, MIA]}
      initialSuccessorId={SAM.id}
      onRemove={ignoreSubmission}
    />
  ),
};
export const RemoveManagedPerson: Story = {
  render: () => (
    <RemovePersonView
      person={LEO}
      successors={[SAM, JO, MIA]}
      initialSuccessorId={SAM.id}
      onRemove={ignoreSubmission}
    />
  ),
};
