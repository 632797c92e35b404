const nodeTransform = [
  "babel-jest",
  {
    babelrc: false,
    configFile: false,
    presets: [["@babel/preset-env", { targets: { node: "current" } }], "@babel/preset-typescript"]
  }
];

const nodeProject = {
  testMatch: ["**/*.test.ts"],
  transform: { "\\.(ts|m?js)$": nodeTransform },
  // These dependencies are published as ES modules only.
  transformIgnorePatterns: ["node_modules/(?!(@exodus/bytes|uuid|p-limit|yocto-queue|stemmer)/)"]
};

export default {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: "packages", roots: ["<rootDir>/packages"] },
    { ...nodeProject, displayName: "web", roots: ["<rootDir>/apps/web"] },
    "<rootDir>/apps/mobile",
    "<rootDir>/apps/mobile/jest.android.config.js"
  ]
};
