import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const WORKLET_IMPORT_PATTERN =
  /from 'react-native-(reanimated|worklets|gesture-handler)'/;

// `.web.js` selects the libraries' own browser builds. The project has no such files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs the Babel plugin that Metro runs, on the project files that define worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (
      filename.includes('node_modules') ||
      !WORKLET_IMPORT_PATTERN.test(code.replaceAll('"', "'"))
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
  plugins: [workletsPlugin],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
}));
