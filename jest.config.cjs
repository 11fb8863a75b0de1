const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/tests/native/**/*.test.{ts,tsx}"],
    modulePathIgnorePatterns: ["<rootDir>/dist/"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/native/support/setup.ts"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    // These ship as ES modules or untranspiled source.
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@rnmapbox|standard-navigation|make-plural|i18n-js))",
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
};

module.exports = {
  projects: [project("ios"), project("android")],
  // The first render of the app compiles every screen.
  testTimeout: 120_000,
};
