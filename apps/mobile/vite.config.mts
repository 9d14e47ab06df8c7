import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import type { Plugin } from 'vite';

import { handleTatoebaSearch } from './dev/fakeApi/tatoeba.ts';

// React Native libraries ship their browser code in `.web.*` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const globals = { __DEV__: 'true', global: 'globalThis' };
const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = process.env.API_URL ?? `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

const fakeTatoeba: Plugin = {
  name: 'fake-tatoeba',
  configureServer(server) {
    server.middlewares.use('/tatoeba/en/api_v0/search', handleTatoebaSearch);
  },
  configurePreviewServer(server) {
    server.middlewares.use('/tatoeba/en/api_v0/search', handleTatoebaSearch);
  },
};

export default defineConfig({
  root: 'dev/preview',
  plugins: [react(), babel({ plugins: ['react-native-worklets/plugin'] }), fakeTatoeba],
  define: { ...globals, 'import.meta.env.API_URL': JSON.stringify(apiUrl) },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      transform: { define: globals },
    },
  },
  server: { host: '127.0.0.1', port, strictPort: true },
  build: {
    outDir: '../../../../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  preview: { port },
  clearScreen: false,
});
