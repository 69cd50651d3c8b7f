module.exports = require('@frostlane/app/tailwind.config');
