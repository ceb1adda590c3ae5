import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The UI libraries ship their own browser files; first-party code has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    cacheDir: '../.cache/vite',
    clearScreen: false,
    logLevel: 'warn',
    plugins: [react()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // The dependency scan does not follow workers.
      include: ['sql.js'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4_000 },
  };
});
