const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/*.test.js"],
  setupFiles: ["<rootDir>/test/support/setup.js"],
  // These ship as ES modules or with Flow types.
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|supercluster|kdbush))",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  // The first render compiles React Native, which is slow on a cold cache.
  testTimeout: 60_000,
  projects: ["ios", "android"].map(project),
};
