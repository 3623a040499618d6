import { useNavigation } from '@react-navigation/native';
import type { RecordArea } from '../../../../domain/records/rows';
import type { Navigation } from '../../../navigation/types';
import { useRows } from '../../../sync/hooks';
import type { AreaViewProps } from '../components/RecordList';
import { useRecordViewer } from './useRecordViewer';

export function useAreaViewProps(area: RecordArea): AreaViewProps {
  const navigation = useNavigation<Navigation>();
  return {
    records: useRows('records').filter(record => record.area === area),
    viewer: useRecordViewer(),
    onOpen: recordId => navigation.navigate('RecordDetail', { recordId }),
    onAdd: (kind, category) => navigation.navigate('RecordEditor', { kind, category }),
  };
}
