const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@exodus/bytes",
  "@rn-primitives",
  "lucide-react-native",
  "standard-navigation",
];

module.exports = {
  testTimeout: 300_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: ["**/__tests__/*.test.ts?(x)"],
    testEnvironment: "<rootDir>/test/environment.js",
    setupFiles: [
      "<rootDir>/test/fakeDevice.ts",
      "<rootDir>/test/import/phoneDecoders.ts",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // As Metro resolves it. In the prebuilt copy, Babel cannot find the worklets.
      "/ReanimatedSwipeable$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/ReanimatedSwipeable.tsx",
    },
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join("|")})`],
  })),
};
