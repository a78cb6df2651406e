const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro caches files with the site's address already written in, and would reuse an old one.
config.cacheVersion += process.env.EXPO_PUBLIC_SITE_URL ?? "";

module.exports = config;
