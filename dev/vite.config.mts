import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// `.web.*` selects the libraries' own browser builds; the app has no such file.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const APP_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
const WORKLET_LIBRARIES =
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller)\/.*\.[jt]sx?$/;
const WORKLET_USAGE = /worklet|react-native-reanimated/;

/** Runs the Babel plugin that Metro runs, so that animations find their closures. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const [filename] = id.split('?');
      const isAppWorklet =
        APP_SOURCE.test(filename) && WORKLET_USAGE.test(code);
      if (!isAppWorklet && !WORKLET_LIBRARIES.test(filename)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: null };
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      // The libraries' 'use client' directives mean nothing here.
      checks: { moduleLevelDirective: false, bundlerTimings: false },
      input: `${import.meta.dirname}/app.html`,
      moduleTypes: { '.js': 'jsx' },
    },
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin()],
    },
  },
}));
