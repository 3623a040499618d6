import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, JO, MIA } from '../../../dev/storybook/fixtures';
import { i18n } from '../../i18n';
import { VisibilitySheet } from './VisibilityRow';

export default {
  title: 'Components/VisibilitySheet',
  component: VisibilitySheet,
  args: {
    isOpen: true,
    value: { visibility: 'chosen', viewerIds: [JO.id] },
    candidates: [JO, MIA],
    describeOption: visibility => ({
      label: i18n.t(`calendar:audience.${visibility}`),
      description: i18n.t(`calendar:audience.${visibility}Description`),
    }),
    onChange: ignoreEvent,
    onClose: ignoreEvent,
  },
} satisfies Meta<typeof VisibilitySheet>;

type Story = StoryObj<typeof VisibilitySheet>;

export const Chosen: Story = {};
export const ReadOnly: Story = { parameters: { isReadOnly: true } };
