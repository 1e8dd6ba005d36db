const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const releaseModules = path.join(__dirname, 'src/config');
const localModules = path.join(__dirname, '../dev/app');

/** Replaces a module of src/config with its twin in dev/app, which may import the original. */
function resolveLocalTwin(context, moduleName, platform) {
  const resolved = context.resolveRequest(context, moduleName, platform);
  if (resolved.type !== 'sourceFile' || path.dirname(resolved.filePath) !== releaseModules) {
    return resolved;
  }
  const twin = path.join(localModules, path.basename(resolved.filePath));
  const isReplaced = twin !== context.originModulePath && fs.existsSync(twin);
  return isReplaced ? { type: 'sourceFile', filePath: twin } : resolved;
}

const config = getDefaultConfig(__dirname);
// A module runs when it is first used, so the launch pays for no screen but the first.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
if (process.env.VRELO_LOCAL === '1') config.resolver.resolveRequest = resolveLocalTwin;

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'src/theme/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
