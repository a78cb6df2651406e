// These ship as ES modules or JSX, which Jest has to transform.
const UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "@exodus",
  "devalue",
  "image-dimensions",
  "immer",
  "react-redux",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/screens/*.test.jsx"],
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/tests/screens/support/setup.js"],
  // The board and the notices set timers, which would otherwise fire between the steps of a test.
  fakeTimers: { enableGlobally: true },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`],
});

// With an empty cache, the first test waits while the lazily loaded screens are compiled.
export default { projects: [project("ios"), project("android")], testTimeout: 240_000 };
