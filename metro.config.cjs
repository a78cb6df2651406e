const { readdirSync } = require("node:fs");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro caches files with the site's address already written in, and would reuse an old one.
config.cacheVersion += process.env.EXPO_PUBLIC_SITE_URL ?? "";

// Each file runs when it is first used, so the catalog does not wait for the other screens.
// The optics are left out, because their inner loops would look up every import at every use.
const optics = path.join(__dirname, "modules");
const blockList = Object.fromEntries(
  readdirSync(optics, { recursive: true }).map((file) => [path.join(optics, file), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

// Browsers compile a function in brackets while its script downloads. Metro makes each file a
// function, which would otherwise be parsed again when it runs, on the thread that draws.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
