import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission, JO, LONG_TITLE } from '../../../../dev/storybook/fixtures';
import { CAR_INSURANCE, INHALER, VIEWER } from '../../../../dev/storybook/recordFixtures';
import type { RecordKind } from '../../../../domain/records/categories';
import { buildExistingRecordValues, buildNewRecordValues } from '../recordForm';
import { RecordEditorView } from './RecordEditorScreen.view';

export default {
  title: 'Records/RecordEditor',
  component: RecordEditorView,
  args: {
    kind: 'records',
    initialValues: buildNewRecordValues('records', JO.id),
    viewer: VIEWER,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof RecordEditorView>;

type Story = StoryObj<typeof RecordEditorView>;

function buildNewRecordStory(kind: RecordKind): Story {
  return { args: { kind, initialValues: buildNewRecordValues(kind, JO.id) } };
}

export const NewRecord: Story = {};
export const NewHealthRecord = buildNewRecordStory('health');
export const NewContact = buildNewRecordStory('emergencyContact');
export const NewNote = buildNewRecordStory('note');
export const NewLifePlan = buildNewRecordStory('lifeplan');
export const Medication: Story = {
  args: {
    kind: 'medication',
    initialValues: buildExistingRecordValues(INHALER),
    onDelete: ignoreSubmission,
  },
};
export const LongText: Story = {
  args: {
    initialValues: buildExistingRecordValues({
      ...CAR_INSURANCE,
      title: LONG_TITLE,
      body: LONG_TITLE,
    }),
    onDelete: ignoreSubmission,
  },
};
