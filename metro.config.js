const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server and the video renderers are packages of their own.
const otherPackagePatterns = ['server', 'media'].map(
  (name) => new RegExp(`^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`),
);
config.resolver.blockList = [config.resolver.blockList, otherPackagePatterns].flat();

// A module is evaluated on first use, not at launch. Routes give `getComponent` for the same reason.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
