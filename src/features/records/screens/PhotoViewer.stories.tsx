import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, LONG_TITLE } from '../../../../dev/storybook/fixtures';
import { buildPhotoUri } from '../../../../dev/storybook/recordFixtures';
import { PhotoViewerView } from './PhotoViewerScreen.view';

export default {
  title: 'Records/PhotoViewer',
  component: PhotoViewerView,
  args: {
    title: 'Dishwasher',
    uri: buildPhotoUri('#8A7560'),
    photoIndex: 0,
    photoCount: 3,
    onSelectIndex: ignoreEvent,
    onDelete: ignoreEvent,
  },
} satisfies Meta<typeof PhotoViewerView>;

type Story = StoryObj<typeof PhotoViewerView>;

export const Filled: Story = {};
export const NotDownloaded: Story = { args: { title: LONG_TITLE, uri: null, onDelete: undefined } };
