const { tailwindPreset } = require('@frostlane/core/theme');

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`, './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset'), tailwindPreset],
  darkMode: 'class',
  // On a phone each weight is a font of its own.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: {
      regular: ['Poppins_400Regular', 'sans-serif'],
      medium: ['Poppins_500Medium', 'sans-serif'],
      semibold: ['Poppins_600SemiBold', 'sans-serif'],
      bold: ['Poppins_700Bold', 'sans-serif'],
    },
  },
};
