const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/*.test.js"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/setup.js"],
  // Node's builds, since there is no phone to make the calls.
  moduleNameMapper: { "^axios$": require.resolve("axios"), "^ws$": require.resolve("ws") },
  transform: { "\\.mjs$": "babel-jest" },
  // These ship as ES modules or with Flow types.
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@react-navigation|standard-navigation|lucide|@?expo|supercluster|kdbush))",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  // The first render compiles React Native, which is slow on a cold cache.
  testTimeout: 180_000,
  projects: ["ios", "android"].map(project),
};
