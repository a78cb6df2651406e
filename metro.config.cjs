const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro caches files with the site's address already written in, and would reuse an old one.
config.cacheVersion += process.env.EXPO_PUBLIC_SITE_URL ?? "";

// Each module then runs when it is first used, so the catalog does not wait for the other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
