import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const USES_WORKLETS =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)\/.*\.[jt]sx?$/;

/** Does for the animation packages what babel.config.js does under Metro. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: { id: USES_WORKLETS },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      }).then(result => ({ code: result.code, map: null })),
  },
};

export default defineConfig({
  plugins: [worklets],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      // The patch is on the source, which is also what Metro uses.
      'react-native-draggable-flatlist': 'react-native-draggable-flatlist/src/index.tsx',
    },
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS],
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
  },
  preview: { port: 4173, strictPort: true },
});
