import type { Category, RecordKind } from '../../../domain/records/categories';
import { HealthScreen } from './screens/HealthScreen';
import { LifePlansScreen } from './screens/LifePlansScreen';
import { MedicationLogScreen } from './screens/MedicationLogScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';
import { PrivateNotesScreen } from './screens/PrivateNotesScreen';
import { RecordDetailScreen } from './screens/RecordDetailScreen';
import { RecordEditorScreen } from './screens/RecordEditorScreen';
import { RecordsScreen } from './screens/RecordsScreen';

export { useEmergencyContacts, type EmergencyContact } from './hooks/useEmergencyContacts';

export type RecordRouteParams = {
  Records: undefined;
  Health: undefined;
  PrivateNotes: undefined;
  LifePlans: undefined;
  RecordDetail: { recordId: string };
  /** `category` is the initial one of a new record. An existing record's editor sits above its detail. */
  RecordEditor: { kind: RecordKind; category?: Category; recordId?: string };
  MedicationLog: { recordId: string };
  PhotoViewer: { recordId: string; photoIndex: number };
};

export const recordScreens = {
  Records: RecordsScreen,
  Health: HealthScreen,
  PrivateNotes: PrivateNotesScreen,
  LifePlans: LifePlansScreen,
  RecordDetail: RecordDetailScreen,
  RecordEditor: RecordEditorScreen,
  MedicationLog: MedicationLogScreen,
  PhotoViewer: PhotoViewerScreen,
};
