import { tailwindPreset } from '@frostlane/core/theme';
import type { Config } from 'tailwindcss';

export default {
  presets: [tailwindPreset],
  content: { relative: true, files: ['src/**/*.{ts,tsx}'] },
  theme: {
    extend: {
      // Under `lg` the sidebar shows icons alone, and under `md` columns stack.
      screens: { md: '880px' },
      fontFamily: { sans: ['Poppins', 'sans-serif'] },
      boxShadow: { card: '0 2px 6px rgb(17 18 20 / 0.05)' },
    },
  },
} satisfies Config;
