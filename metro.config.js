const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server and the video renderers are packages of their own.
const otherPackagePatterns = ['server', 'media'].map(
  (name) => new RegExp(`^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`),
);
config.resolver.blockList = [config.resolver.blockList, otherPackagePatterns].flat();

module.exports = config;
