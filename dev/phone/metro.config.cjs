const { getDefaultConfig } = require('expo/metro-config');
const { transformer } = require('../../apps/mobile/metro.config.cjs');

const config = getDefaultConfig(__dirname);

// Modules load in the same order as on a phone.
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
