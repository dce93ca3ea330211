const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const BROWSER_RENDERER = new Map([
  ['react-native', 'react-native-web'],
  [
    'react-native/Libraries/Image/AssetRegistry',
    'react-native-web/asset-registry',
  ],
]);

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    BROWSER_RENDERER.get(moduleName) ?? moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
});
