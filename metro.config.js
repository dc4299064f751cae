const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so transforms that were cached under another value are invalid.
  cacheVersion: process.env.MUSTER_API_URL ?? 'development',
  resolver: {blockList: [/[/\\]server[/\\]target[/\\].*/]},
});
