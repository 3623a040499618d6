import { renderAsync, screen } from '@testing-library/react-native';
import {
  ignoreEvent,
  JO,
  MIA,
  PERSONS,
  SAM,
  TIMEZONE,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import { StoryShell } from '../../../../dev/storybook/StoryShell';
import { MemoryHousehold } from '../../../../domain/tasks/__tests__/MemoryHousehold';
import { buildWeek } from '../../../../domain/tasks/week';
import { WeekItemRow } from '../components/WeekItemRow';

function buildTodayRows(household) {
  const [{ items }] = buildWeek(household.store.getTables(), TODAY, null).days;
  const props = {
    persons: PERSONS,
    today: TODAY,
    timezone: TIMEZONE,
    onCheckedChange: ignoreEvent,
    onOpenItem: ignoreEvent,
  };
  return (
    <StoryShell>
      {items.map(item => (
        <WeekItemRow key={item.occurrence.id} item={item} {...props} />
      ))}
    </StoryShell>
  );
}

it('renders only the ticked row again', async () => {
  const household = new MemoryHousehold();
  await household.createTask({ assigneeIds: [SAM.id, JO.id, MIA.id], assignmentMode: 'each' });
  await renderAsync(buildTodayRows(household));
  await household.mutate('completeOccurrence', household.getOccurrence(TODAY));

  // A row looks up its assignee whenever it renders.
  const getPerson = jest.spyOn(PERSONS, 'get');
  await screen.rerenderAsync(buildTodayRows(household));

  expect(new Set(getPerson.mock.calls.flat())).toEqual(new Set([SAM.id]));
});
