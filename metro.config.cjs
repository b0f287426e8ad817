const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Debug builds download the recognition model and its character list from Metro.
  resolver: { assetExts: [...defaultConfig.resolver.assetExts, 'onnx', 'txt'] },
});
