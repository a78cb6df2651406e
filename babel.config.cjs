const path = require("node:path");

const OPTICS = path.join(__dirname, "modules", path.sep);
const EXAMPLES = path.join(__dirname, "app", "content", "examples", path.sep);

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    // Expo makes every export a getter, which the optics' inner loops would call at every use.
    {
      test: (file = "") => file.startsWith(OPTICS),
      assumptions: { constantReexports: true },
      plugins: ["@babel/plugin-transform-modules-commonjs"],
    },
    // Metro puts off only named imports. An example's file, too, should run when it is first used.
    {
      test: (file = "") => file.startsWith(EXAMPLES),
      plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
    },
  ],
  // Metro follows import() by itself. Jest does not.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
