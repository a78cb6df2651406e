const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// Code above this folder has no address on the dev server, so it cannot be fetched on demand.
process.env.EXPO_NO_METRO_LAZY = "1";

// The app and its packages lie one folder up.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
