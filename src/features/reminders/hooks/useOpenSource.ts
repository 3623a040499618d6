import { useNavigation } from '@react-navigation/native';
import type { ReminderSource } from '../../../../domain/reminders/reminder';
import type { Navigation } from '../../../navigation/types';
import { usePreferences } from '../../../store/preferences';

export function useOpenSource(): (source: ReminderSource) => void {
  const navigation = useNavigation<Navigation>();
  return ({ kind, sourceId, sourceDate }) => {
    if (kind === 'task') {
      usePreferences.setState({ mode: 'home' });
      const params = { occurrence: { seriesId: sourceId, dueDate: sourceDate } };
      navigation.navigate('Tabs', { screen: 'Week', params }, { pop: true });
    } else if (kind === 'event') {
      navigation.navigate('EventDetail', { eventId: sourceId, date: sourceDate });
    } else {
      navigation.navigate('RecordDetail', { recordId: sourceId });
    }
  };
}
