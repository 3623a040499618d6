import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, JO, LEO, MIA, SAM, TODAY } from '../../../../dev/storybook/fixtures';
import {
  buildAbsence,
  buildTaskTables,
  LONG_TEXT_TABLES,
  TASKS,
} from '../../../../dev/storybook/taskFixtures';
import { listAbsenceSummaries } from '../../../../domain/absences/absenceSummaries';
import { AwayView } from './AwayScreen.view';

const TABLES = buildTaskTables(TASKS, [
  buildAbsence(JO, TODAY, '2027-01-14', { defaultCoverPersonId: SAM.id }),
  buildAbsence(MIA, '2027-01-22', '2027-01-24'),
  buildAbsence(LEO, '2026-12-27', '2027-01-03', { isSkippedByDefault: true }),
]);

export default {
  title: 'Away/List',
  component: AwayView,
  args: {
    summaries: listAbsenceSummaries(TABLES, TODAY),
    today: TODAY,
    canEditAbsence: () => true,
    onEditAbsence: ignoreEvent,
  },
} satisfies Meta<typeof AwayView>;

type Story = StoryObj<typeof AwayView>;

export const Filled: Story = {};
export const Empty: Story = { args: { summaries: [] } };
export const LongText: Story = {
  args: { summaries: listAbsenceSummaries(LONG_TEXT_TABLES, TODAY) },
};
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };
