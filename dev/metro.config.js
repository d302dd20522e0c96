const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Without watchFolders, Metro ignores edits outside dev/.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
