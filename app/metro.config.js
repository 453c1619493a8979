const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, which keeps tables and unopened screens off the start-up path.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Paper asks for a 1.5 MB icon set that the app never draws.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.replace('/MaterialCommunityIcons', '/Feather'), platform);

module.exports = config;
