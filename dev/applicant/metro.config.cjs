const { createMetroConfig } = require('../../apps/applicant/create-metro-config.cjs');

module.exports = createMetroConfig(__dirname);
