import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  css: { postcss: { plugins: [tailwind(join(import.meta.dirname, 'tailwind.config.ts'))] } },
  // The one large chunk is MapLibre, which only pages with a map load.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1200, reportCompressedSize: false },
});
