module.exports = {
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // Bundles only the Paper components that are used.
  env: {
    production: {
      plugins: [['react-native-paper/babel', { mappings: require.resolve('./bundling/paper-mappings') }]],
    },
  },
};
