const appConfig = require('@frostlane/app/babel.config');

/** These are large, and a browser runs them as they are. */
const isPlainScript = (path = '') =>
  /node_modules\/(maplibre-gl|zod|libphonenumber-js|date-fns)\//.test(path);

module.exports = (api) => ({ ...appConfig(api), ignore: [isPlainScript] });
