const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The root is the folder that Expo runs in, so that other entry points can re-export this file.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: require.resolve('./global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
