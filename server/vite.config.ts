import { defineConfig } from 'vite';

export default defineConfig({
  // However it is built, `npm start` runs it on React's production build.
  oxc: { jsx: { development: false } },
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', 'src/add-admin.ts'],
      // One flat folder, as deep as src/, so that the paths in src/paths.ts hold in both.
      output: { chunkFileNames: '[name]-[hash].js' },
    },
  },
});
