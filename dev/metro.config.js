const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this Expo root.
config.watchFolders = [path.resolve(__dirname, '..')];

// Compression is the slowest part of minifying, and makes the bundle only 4% smaller.
config.transformer.minifierConfig.compress = false;

module.exports = config;
