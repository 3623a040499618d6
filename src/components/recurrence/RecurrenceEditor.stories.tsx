import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import type { ReactElement } from 'react';
import { ignoreEvent, TODAY } from '../../../dev/storybook/fixtures';
import { Sheet } from '../modals/Sheet';
import { RecurrenceEditor, type RecurrenceEditorProps } from './RecurrenceEditor';

function OpenEditor(props: RecurrenceEditorProps): ReactElement {
  return (
    <Sheet isOpen title="Repeat" onClose={ignoreEvent}>
      <RecurrenceEditor {...props} />
    </Sheet>
  );
}

export default {
  title: 'Tasks/Repeat',
  component: OpenEditor,
  args: { today: TODAY, onChange: ignoreEvent },
} satisfies Meta<typeof OpenEditor>;

type Story = StoryObj<typeof OpenEditor>;

export const Fortnightly: Story = {
  args: { value: { rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,FR;COUNT=10', startDate: TODAY } },
};
export const Monthly: Story = {
  args: { value: { rrule: 'FREQ=MONTHLY;BYDAY=-1MO;UNTIL=20271231', startDate: '2027-01-25' } },
};
export const Never: Story = { args: { value: { rrule: null, startDate: TODAY } } };
