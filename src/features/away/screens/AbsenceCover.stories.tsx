import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  CREW,
  ignoreSubmission,
  JO,
  LONG_NAMED_PERSON,
  MIA,
  SAM,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import {
  buildAbsence,
  buildTaskTables,
  LONG_ABSENCE,
  LONG_TEXT_TABLES,
  TASKS,
} from '../../../../dev/storybook/taskFixtures';
import { listAffectedOccurrences } from '../../../../domain/absences/affectedOccurrences';
import { AbsenceCoverView } from './AbsenceCoverScreen.view';

const ABSENCE = buildAbsence(JO, '2027-01-12', '2027-01-14', { defaultCoverPersonId: SAM.id });

export default {
  title: 'Away/Cover',
  component: AbsenceCoverView,
  args: {
    period: ABSENCE,
    initialPlan: ABSENCE,
    affectedOccurrences: listAffectedOccurrences(buildTaskTables(TASKS), ABSENCE, TODAY),
    crew: [SAM, JO, MIA],
    absences: [],
    today: TODAY,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof AbsenceCoverView>;

type Story = StoryObj<typeof AbsenceCoverView>;

export const Filled: Story = {};
export const CoverIsAway: Story = {
  args: { absences: [buildAbsence(SAM, '2027-01-13', '2027-01-13')] },
};
export const NoTasks: Story = {
  args: { affectedOccurrences: [], initialPlan: { ...ABSENCE, defaultCoverPersonId: null } },
};
export const LongText: Story = {
  args: {
    period: LONG_ABSENCE,
    affectedOccurrences: listAffectedOccurrences(LONG_TEXT_TABLES, LONG_ABSENCE, TODAY),
    crew: [...CREW, LONG_NAMED_PERSON],
  },
};
