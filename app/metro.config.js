const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The root is the folder that Expo runs in, so that other entry points can re-export this file.
const config = getDefaultConfig(process.cwd());

// A release has these settings written into it, and Metro's cache would bring back an earlier build's.
config.cacheVersion += [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_MAPBOX_TOKEN].join('');

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
