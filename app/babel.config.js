module.exports = (api) => {
  api.cache(true);
  // NativeWind's preset brings Reanimated's plugin, which would otherwise run twice.
  const expo = { jsxImportSource: 'nativewind', reanimated: false };
  return { presets: [['babel-preset-expo', expo], 'nativewind/babel'] };
};
