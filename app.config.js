import plugins from "expo/config-plugins.js";

import { translationCodes } from "./scripts/text/catalogues.js";

const BLACK = "#000000";

// Under a right-to-left language Android would mirror the app, which has no such language: the ruler
// would run backwards, and the magnifier would move under the finger.
const withoutMirroring = (config) =>
  plugins.withAndroidManifest(config, (mod) => {
    const application = plugins.AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:supportsRtl"] = "false";
    return mod;
  });

export default ({ config }) => ({
  ...config,
  name: "Sundog",
  scheme: "sundog",
  orientation: "default",
  userInterfaceStyle: "dark",
  backgroundColor: BLACK,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "app.sundog.lab",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.sundog.lab",
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BLACK },
    // Android would otherwise copy the app's storage to the user's Google account.
    allowBackup: false,
    // Expo's template asks for these. Sundog needs only VIBRATE, for haptics.
    blockedPermissions: [
      "android.permission.INTERNET",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single" },
  plugins: [
    withoutMirroring,
    // Without the scene life cycle, an app built by Xcode 27 stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    // Lets the system offer a language for this app alone, and word its own sheets in it.
    ["expo-localization", { supportedLocales: ["en", ...translationCodes()], supportsRTL: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 180, backgroundColor: BLACK }],
  ],
  experiments: { baseUrl: process.env.SUNDOG_BASE_URL },
});
