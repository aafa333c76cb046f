const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');

const { readOperatorConfig } = tsx.require('./scripts/readOperatorConfig.ts', __filename);

const RELEASE_ENTRY_PATH = path.join(__dirname, 'index.js');
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  transformer: {
    // Metro calls this before each bundle, so an invalid configuration fails Gradle and Xcode alike.
    getTransformOptions(entryPaths, ...remainingArguments) {
      if (entryPaths.includes(RELEASE_ENTRY_PATH)) {
        readOperatorConfig(__dirname);
      }
      return defaultConfig.transformer.getTransformOptions(entryPaths, ...remainingArguments);
    },
  },
});
