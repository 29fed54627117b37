const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A browser draws SVG itself, so the website takes the same icons without react-native-svg.
config.resolver.resolveRequest = (context, name, platform) => {
  const icon = platform === 'web' && /^lucide-react-native\/icons\/(.+)/.exec(name)?.[1];
  return context.resolveRequest(
    context,
    icon ? `lucide-react/dist/esm/icons/${icon}.mjs` : name,
    platform,
  );
};

module.exports = config;
