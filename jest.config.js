// Node reads TZ at start-up, so it must be set before Jest starts its workers.
process.env.TZ ??= "Europe/Athens";

const ES_MODULE_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
];

const sharedConfig = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@tests/(.*)$": "<rootDir>/tests/$1",
    // The worklets Babel plugin cannot process the compiled build of this component.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup-modules.ts"],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    // The tests run the output of the React Compiler, as the app does.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, "<rootDir>/tests/support/setup-ui.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/**/*.test.ts"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
