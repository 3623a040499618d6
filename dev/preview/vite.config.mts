import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

// Libraries ship their own `.web` files, and some ship JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  logLevel: 'warn',
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5_000,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'stories.html'].map(name => resolve(import.meta.dirname, name)),
    },
  },
}));
