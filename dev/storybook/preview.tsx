import type { Preview } from '@storybook/react-native-web-vite';
import { StoryShell } from './StoryShell';
import '../preview/rendererSetup';

const preview: Preview = {
  decorators: (Story, { parameters }) => (
    <StoryShell {...parameters}>
      <Story />
    </StoryShell>
  ),
  parameters: {
    layout: 'fullscreen',
    viewport: {
      options: {
        phone: { name: 'Phone', styles: { width: '390px', height: '844px' } },
        smallPhone: { name: 'Small phone', styles: { width: '320px', height: '568px' } },
      },
    },
  },
  initialGlobals: { viewport: { value: 'phone' } },
};

export default preview;
