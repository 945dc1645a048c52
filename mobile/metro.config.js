const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const coreDir = path.resolve(__dirname, '../core');
const config = getDefaultConfig(__dirname);

config.watchFolders = [coreDir];

// Packages that core imports are looked up from here, or the server's copies would be bundled as well.
config.resolver.resolveRequest = (context, name, platform) => {
  const isCorePackageImport = context.originModulePath.startsWith(coreDir) && !name.startsWith('.');
  const origin = isCorePackageImport ? { ...context, originModulePath: __filename } : context;
  return context.resolveRequest(origin, name, platform);
};

module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/global.css',
  dtsFile: './uniwind-types.d.ts',
});
