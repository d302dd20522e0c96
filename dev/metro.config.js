const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { getTransformOptions } = require('../metro.config').transformer;

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;

// Without watchFolders, Metro ignores edits outside dev/.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
