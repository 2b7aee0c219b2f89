const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The app's source is above this workspace. Without this, Metro ignores edits to it.
config.watchFolders = [path.resolve(__dirname, '..')];

// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
