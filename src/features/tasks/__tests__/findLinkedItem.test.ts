import { CREW, JO, LEO, SAM, TODAY } from '../../../../dev/storybook/fixtures';
import { buildTask, buildTaskTables } from '../../../../dev/storybook/taskFixtures';
import { findLinkedItem } from '../findLinkedItem';

const TASK = buildTask('Tidy your room', [SAM, LEO], { assignmentMode: 'each' });
const LINK = { seriesId: TASK.seriesId, dueDate: TODAY };

it("finds a managed person's item for their carer", () => {
  expect(findLinkedItem(buildTaskTables([TASK]), LINK, JO.id, CREW).occurrence.assigneeId).toBe(
    LEO.id,
  );
});

it('finds nothing for a deleted task', () => {
  expect(findLinkedItem(buildTaskTables([]), LINK, JO.id, CREW)).toBeNull();
});
