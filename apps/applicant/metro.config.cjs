const { createMetroConfig } = require('./create-metro-config.cjs');

module.exports = createMetroConfig(__dirname);
