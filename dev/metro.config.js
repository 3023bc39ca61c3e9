const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this Expo root.
config.watchFolders = [path.resolve(__dirname, '..')];

// Compression takes a quarter of the time to build the browser tests' bundle.
config.transformer.minifierConfig.compress = false;

module.exports = config;
