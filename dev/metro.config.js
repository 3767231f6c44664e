const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind requires the working directory to be the Expo project. `expo start dev` runs in the
// repository root, where a native bundle would be built without its styles.
process.chdir(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: '../src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
