const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper draws a few icons itself; this keeps an icon font out of the app.
const aliases = {
  '@react-native-vector-icons/material-design-icons':
    require.resolve('./src/theme/paper-icon.tsx'),
};

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, aliases[name] ?? name, platform);

module.exports = config;
