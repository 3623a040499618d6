import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  CREW,
  ignoreEvent,
  ignoreSubmission,
  JO,
  SAM,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import { AbsenceEditorView } from './AbsenceEditorScreen.view';

export default {
  title: 'Away/Dates',
  component: AbsenceEditorView,
  args: {
    initialPeriod: { personId: JO.id, from: '2027-01-12', to: '2027-01-14' },
    persons: CREW,
    actorId: SAM.id,
    today: TODAY,
    onContinue: ignoreEvent,
  },
} satisfies Meta<typeof AbsenceEditorView>;

type Story = StoryObj<typeof AbsenceEditorView>;

export const New: Story = {};
export const Own: Story = { args: { persons: [JO], actorId: JO.id } };
export const Active: Story = {
  args: {
    today: '2027-01-13',
    storedAbsence: { onReturnToday: ignoreSubmission, onDelete: ignoreSubmission },
  },
};
