import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './dev/vite/createWorkletsPlugin.mts';

const cacheDirectory = path.join(import.meta.dirname, '.cache');

// The `.web` extensions select the libraries' own browser files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

const workletsPlugin = createWorkletsPlugin(
  path.join(cacheDirectory, 'worklets'),
);

const serverOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  cacheDir: path.join(cacheDirectory, 'vite'),
  clearScreen: false,
  envPrefix: 'API_PORT',
  plugins: [workletsPlugin, react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    extensions: ['.tsx'],
    rolldownOptions: {
      moduleTypes,
      plugins: [workletsPlugin],
      resolve: { extensions },
    },
  },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    // Only browser tests load this build, and their stack traces must be readable.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      checks: { bundlerTimings: false },
      // CanvasKit requires these in a branch that runs only under Node.js.
      external: ['fs', 'path'],
    },
  },
  server: serverOptions,
  // Compressing the bundle for every page load is slower than sending it over loopback.
  preview: { ...serverOptions, headers: { 'Content-Encoding': 'identity' } },
}));
