import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent } from '../../../../dev/storybook/fixtures';
import { DOSES, INHALER, VIEWER } from '../../../../dev/storybook/recordFixtures';
import { MedicationLogView } from './MedicationLogScreen.view';

export default {
  title: 'Records/MedicationLog',
  component: MedicationLogView,
  args: { medication: INHALER, doses: DOSES, viewer: VIEWER, onDelete: ignoreEvent },
} satisfies Meta<typeof MedicationLogView>;

type Story = StoryObj<typeof MedicationLogView>;

export const Filled: Story = {};
export const Empty: Story = { args: { doses: [] } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };
