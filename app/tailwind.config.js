const { tailwindPreset } = require('@frostlane/core/theme');

/** The app uses none of these, and each would set its variables on every element. */
const UNUSED = [
  ...['backdropFilter', 'borderSpacing', 'boxShadow', 'contain', 'filter', 'fontVariantNumeric'],
  ...['gradientColorStops', 'ringWidth', 'scrollSnapType', 'transform'],
];

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`, './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset'), tailwindPreset],
  darkMode: 'class',
  // On a phone each weight is a font of its own.
  corePlugins: { fontWeight: false, ...Object.fromEntries(UNUSED.map((plugin) => [plugin, false])) },
  theme: {
    fontFamily: {
      regular: ['Poppins_400Regular', 'sans-serif'],
      medium: ['Poppins_500Medium', 'sans-serif'],
      semibold: ['Poppins_600SemiBold', 'sans-serif'],
      bold: ['Poppins_700Bold', 'sans-serif'],
    },
  },
};
