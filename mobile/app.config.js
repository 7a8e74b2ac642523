const { version } = require("./package.json");

const INK = "#0F172A";
const APP_ID = "app.nightlife.heatmap";
const androidKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosKey = process.env.GOOGLE_MAPS_IOS_KEY;

const PROMPTS = Object.fromEntries(
  ["en", "fr", "uk"].map((language) => [language, require(`./src/locales/${language}/ios.json`)]),
);

module.exports = {
  name: "Nightlife",
  slug: "nightlife-heat-map",
  scheme: "nightlife",
  version,
  orientation: "portrait",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: INK },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { name: "Nightlife Heat Map", favicon: "./assets/favicon.png", output: "single" },
  // Google's map crashes without a key, so the app has to know before it mounts one.
  extra: { hasMapKey: { android: Boolean(androidKey), ios: Boolean(iosKey) } },
  locales: Object.fromEntries(
    Object.entries(PROMPTS).map(([language, ios]) => [language, { ios }]),
  ),
  plugins: [
    // Built with the iOS 27 SDK, an app with no scene manifest aborts at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["react-native-maps", { androidGoogleMapsApiKey: androidKey, iosGoogleMapsApiKey: iosKey }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 160, backgroundColor: INK }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(PROMPTS) }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: PROMPTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, and the App Store refuses such a build without this text.
        motionUsagePermission: PROMPTS.en.NSMotionUsageDescription,
      },
    ],
  ],
};
