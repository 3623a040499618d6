import { memo, type ReactElement } from 'react';
import type { CalendarEntry } from '../../../../domain/calendar/entries';
import { AvatarGroup, Row } from '../../../components';
import { describeEntry, type ListedEntry } from '../describeEntry';
import { getEntryAppearance } from '../entryAppearance';

export interface EntryRowProps extends ListedEntry {
  onOpenEntry: (entry: CalendarEntry) => void;
}

export const CalendarEntryRow = memo(function CalendarEntryRow(props: EntryRowProps): ReactElement {
  const { entry, persons, onOpenEntry } = props;
  const { icon, tone } = getEntryAppearance(entry);
  const personIds = entry.kind === 'event' ? entry.occurrence.event.personIds : [];
  return (
    <Row
      {...describeEntry(props)}
      icon={icon}
      iconTone={tone}
      trailing={personIds.length > 0 && <AvatarGroup personIds={personIds} persons={persons} />}
      onPress={entry.kind === 'holiday' ? undefined : () => onOpenEntry(entry)}
    />
  );
});
