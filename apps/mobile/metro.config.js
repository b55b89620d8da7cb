const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'woff2');

// The default cache is shared by every checkout on the machine, and mixes their routes up.
// Expo's kind of store is kept, because Metro's own would cache the style sheet and miss new classes.
const root = path.join(__dirname, 'node_modules/.cache/expo-metro');
config.cacheStores = config.cacheStores.map((store) => new store.constructor({ root }));

// A phone would otherwise get this library's ES and CommonJS builds, and the colours in only one.
config.resolver.resolveRequest = (context, name, platform) => {
  const isStyling = platform !== 'web' && name.startsWith('react-native-css');
  return context.resolveRequest(
    isStyling ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );
};

module.exports = withNativewind(config);
