import type { StorybookConfig } from '@storybook/react-native-web-vite';
import { createWorkletsPlugin } from '../preview/workletsPlugin.mts';

const config: StorybookConfig = {
  stories: ['../../src/**/*.stories.tsx'],
  framework: '@storybook/react-native-web-vite',
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  viteFinal: viteConfig => ({
    ...viteConfig,
    plugins: [createWorkletsPlugin(), viteConfig.plugins],
  }),
};

export default config;
