const { version } = require("./package.json");

const INK = "#0F172A";
const APP_ID = "app.nightlife.heatmap";
const androidKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosKey = process.env.GOOGLE_MAPS_IOS_KEY;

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
    ],
  },
  web: { name: "Nightlife Heat Map", favicon: "./assets/favicon.png", output: "single" },
  // Google's map crashes without a key, so the app has to know before it mounts one.
  extra: { hasMapKey: { android: Boolean(androidKey), ios: Boolean(iosKey) } },
  plugins: [
    ["react-native-maps", { androidGoogleMapsApiKey: androidKey, iosGoogleMapsApiKey: iosKey }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 160, backgroundColor: INK }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "fr", "uk"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Nightlife shows the venues around you, and checks that you are at one when you report its crowd.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};
