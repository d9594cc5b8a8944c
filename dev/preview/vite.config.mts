import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The rendering libraries ship their browser builds as `.web.*` files.
const extensions = [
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

/** Applies the worklet transform that Metro applies through babel.config.js. */
function createWorkletPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('x')
              ? ['typescript', 'jsx']
              : ['typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletPlugin(), react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    rolldownOptions: { input: `${import.meta.dirname}/app.html` },
    emptyOutDir: true,
    reportCompressedSize: false,
  },
}));
