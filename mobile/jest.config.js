module.exports = {
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@rnmapbox|@sentry|@gorhom|@shopify))",
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: [
      "@rnmapbox/maps/setup-jest",
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/native-modules.js",
      "<rootDir>/test/query-timers.js",
    ],
  })),
};
