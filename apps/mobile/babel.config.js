module.exports = {
  presets: ["module:@react-native/babel-preset"],
  // The preset rejects `export * as`, which zod uses. The worklets plugin must come last.
  plugins: ["@babel/plugin-transform-export-namespace-from", "react-native-worklets/plugin"]
};
