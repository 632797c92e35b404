const iosConfig = require("./jest.config");

// The preset resolves iOS modules. This project repeats only the main flows, with Android's.
module.exports = {
  ...iosConfig,
  displayName: "android",
  haste: { defaultPlatform: "android", platforms: ["android", "native"] },
  testMatch: ["<rootDir>/src/app/mainFlows.test.tsx"]
};
