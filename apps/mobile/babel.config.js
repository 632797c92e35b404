const { readApiBaseUrl } = require("./buildSettings");

module.exports = api => ({
  presets: ["module:@react-native/babel-preset"],
  // The preset rejects `export * as`, which zod uses. The worklets plugin must come last.
  plugins: ["@babel/plugin-transform-export-namespace-from", "react-native-worklets/plugin"],
  overrides: [
    {
      // A function, because Metro also loads this configuration without a file name.
      test: filename => filename?.endsWith("configuredApiBaseUrl.ts"),
      plugins: [
        [
          "transform-define",
          { INKFERN_API_BASE_URL: readApiBaseUrl({ isRelease: api.env("production") }) }
        ]
      ]
    }
  ]
});
