import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, LEO, LONG_TITLE } from '../../../../dev/storybook/fixtures';
import {
  ALLERGY_LIST,
  AREA_VIEW_ARGS,
  buildRecord,
  CONTACT,
  DOSES,
  INHALER,
} from '../../../../dev/storybook/recordFixtures';
import { HealthView } from './HealthScreen.view';

export default {
  title: 'Records/Health',
  component: HealthView,
  args: {
    ...AREA_VIEW_ARGS,
    records: [
      ALLERGY_LIST,
      CONTACT,
      INHALER,
      buildRecord('health', 'testResult', 'Blood test results'),
      buildRecord('health', 'carePlan', 'Asthma action plan', {
        ownerId: LEO.id,
        renewalDate: '2027-01-18',
      }),
      buildRecord('health', 'medication', 'Hay fever tablets', { dose: '1 tablet' }),
    ],
    doses: DOSES,
    kind: 'health',
    onSelectKind: ignoreEvent,
  },
} satisfies Meta<typeof HealthView>;

type Story = StoryObj<typeof HealthView>;

export const Filled: Story = {};
export const Medications: Story = { args: { kind: 'medication' } };
export const Contacts: Story = { args: { kind: 'emergencyContact' } };
export const Empty: Story = { args: { records: [] } };
export const LongText: Story = {
  args: {
    kind: 'emergencyContact',
    records: [{ ...CONTACT, title: LONG_TITLE, relationship: LONG_TITLE }],
  },
};
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };
