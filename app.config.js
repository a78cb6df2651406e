const BLACK = "#000000";

export default ({ config }) => ({
  ...config,
  name: "Sundog",
  scheme: "sundog",
  orientation: "default",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "app.sundog.lab",
    supportsTablet: true,
    userInterfaceStyle: "dark",
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.sundog.lab",
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BLACK },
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
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 180, backgroundColor: BLACK }],
  ],
  experiments: { baseUrl: process.env.SUNDOG_BASE_URL },
});
