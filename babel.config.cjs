const path = require("node:path");

const OPTICS = path.join(__dirname, "modules", path.sep);

module.exports = {
  presets: ["babel-preset-expo"],
  // Expo makes every export a getter, which the optics' inner loops would call at every use.
  overrides: [
    {
      test: (file = "") => file.startsWith(OPTICS),
      assumptions: { constantReexports: true },
      plugins: ["@babel/plugin-transform-modules-commonjs"],
    },
  ],
  // Metro follows import() by itself. Jest does not.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
