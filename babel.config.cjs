module.exports = {
  presets: ["babel-preset-expo"],
  // Metro follows import() by itself. Jest does not.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
