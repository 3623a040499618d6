import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  ignoreEvent,
  ignoreSubmission,
  LONG_TITLE,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import {
  ALLERGY_LIST,
  buildPhotoUri,
  CAR_INSURANCE,
  CONTACT,
  DOSES,
  INHALER,
  NOTE,
  PHOTOS,
  VIEWER,
  WARRANTY,
} from '../../../../dev/storybook/recordFixtures';
import { Screen, ScrollContent } from '../../../components';
import { PhotoRefusal } from '../components/PhotoSection';
import { RenewalSheet } from '../components/RenewalCard';
import { SendCopySheet } from '../components/SendCopySheet';
import { RecordDetailView } from './RecordDetailScreen.view';

export default {
  title: 'Records/RecordDetail',
  component: RecordDetailView,
  args: {
    record: CAR_INSURANCE,
    doses: DOSES,
    photos: [],
    viewer: VIEWER,
    onEdit: ignoreEvent,
    onChangeAudience: ignoreEvent,
    onRenew: ignoreEvent,
    onAddPhoto: ignoreSubmission,
    onOpenPhoto: ignoreEvent,
    onToggleDose: ignoreEvent,
    onLogUnscheduledDose: ignoreEvent,
    onOpenLog: ignoreEvent,
  },
} satisfies Meta<typeof RecordDetailView>;

type Story = StoryObj<typeof RecordDetailView>;

const SHEET_PROPS = { isOpen: true, onClose: ignoreEvent };
const REFUSAL_CODES = [
  'camera_denied',
  'camera_unavailable',
  'photo_type_unsupported',
  'photo_too_large',
  'photo_damaged',
  'photo_limit_reached',
];

export const Filled: Story = {};
export const Photos: Story = { args: { record: WARRANTY, photos: PHOTOS } };
export const Offline: Story = {
  args: {
    record: WARRANTY,
    photos: [
      { id: 'uncached', uri: null, status: 'sent' },
      { id: 'pending', uri: buildPhotoUri('#8A7560'), status: 'pending' },
      { id: 'failed', uri: buildPhotoUri('#5F7A8A'), status: 'failed' },
    ],
  },
  parameters: { isOffline: true },
};
export const Medication: Story = { args: { record: INHALER } };
export const Contact: Story = { args: { record: CONTACT } };
export const Note: Story = { args: { record: NOTE } };
export const SharedWithMe: Story = { args: { record: ALLERGY_LIST, photos: PHOTOS } };
export const LongText: Story = {
  args: { record: { ...CAR_INSURANCE, title: LONG_TITLE, body: LONG_TITLE } },
};
export const ReadOnly: Story = { parameters: { isReadOnly: true } };
export const Renewed: Story = {
  render: () => (
    <RenewalSheet {...SHEET_PROPS} renewalDate="2027-01-18" today={TODAY} onRenew={ignoreEvent} />
  ),
};
export const SendCopy: Story = {
  render: () => (
    <SendCopySheet {...SHEET_PROPS} record={CAR_INSURANCE} photos={PHOTOS} viewer={VIEWER} />
  ),
};
export const PhotoRefusals: Story = {
  render: () => (
    <Screen title="Record">
      <ScrollContent>
        {REFUSAL_CODES.map(code => (
          <PhotoRefusal key={code} errorCode={code} />
        ))}
      </ScrollContent>
    </Screen>
  ),
};
