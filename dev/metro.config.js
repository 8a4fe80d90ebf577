const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('../mobile/package.json');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// A web build inlines the app config into a cached module, which would keep the previous version.
config.cacheVersion = version;

module.exports = config;
