const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// The app and its packages lie one folder up.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
