// These dependencies are published as untranspiled source or as ES modules only.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@exodus/bytes",
  "@gorhom",
  "@shopify",
  "lucide-react-native",
  "twrnc",
  "uuid",
  "p-limit",
  "yocto-queue",
  "stemmer",
  "marked",
  "htmlparser2",
  "entities",
  "dom"
];

module.exports = {
  displayName: "mobile",
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "@shopify/flash-list/jestSetup",
    "<rootDir>/test/setUpNetwork.ts"
  ],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  // Metro uses the source. The CommonJS build captures all of react-native in its worklets.
  moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts" },
  transform: {
    "\\.(m?js|tsx?)$": ["babel-jest", { configFile: require.resolve("./babel.config.js") }]
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`]
};
