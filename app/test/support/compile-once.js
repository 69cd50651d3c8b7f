const babelJest = require('babel-jest');

const compiled = new Map();

/**
 * Jest would compile React Native for each platform, which takes longer than the tests. Outside a release build
 * the two results differ only where Expo's preset writes in EXPO_OS.
 */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    ...babel,
    process(source, path, settings) {
      const platform = source.includes('EXPO_OS') ? options.caller.platform : 'either';
      const key = [platform, settings.instrument, path, source].join();
      if (!compiled.has(key)) compiled.set(key, babel.process(source, path, settings));
      return { ...compiled.get(key) };
    },
  };
};
