import path from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, 'dev/preview');
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** Compiles the worklets of the app and of react-native-zoom-toolkit, as Metro does. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.js$/,
        exclude: /node_modules\/(?!react-native-zoom-toolkit)/,
      },
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
    },
    async handler(source, filename) {
      const {code} = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        plugins: [
          ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
          'react-native-worklets/plugin',
        ],
      });
      return code;
    },
  },
};

export default defineConfig({
  root: PREVIEW_DIRECTORY,
  plugins: [workletsPlugin],
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  build: {
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(name =>
        path.join(PREVIEW_DIRECTORY, name),
      ),
      moduleTypes: {'.js': 'jsx'},
      onLog: (level, log, handleLog) =>
        log.code !== 'MODULE_LEVEL_DIRECTIVE' && handleLog(level, log),
    },
  },
});
