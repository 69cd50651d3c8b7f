module.exports = require('@frostlane/app/babel.config');
