module.exports = require('@frostlane/app/metro.config');
