module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  plugins: [
    // Bundles only the Paper components that are imported.
    api.env("production") && "react-native-paper/babel",
    // Jest has no `import()` of its own.
    api.env("test") && "babel-plugin-dynamic-import-node",
  ].filter(Boolean),
});
