import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs the Babel plugin that Metro runs. Without it, the project's animations never start. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, filename) {
      if (filename.includes('node_modules') || !code.includes("from 'react-native-reanimated'")) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        presets: [['@babel/preset-typescript', { onlyRemoveTypeImports: true }]],
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  };
}
