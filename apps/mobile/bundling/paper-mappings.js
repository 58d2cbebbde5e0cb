// Paper's Babel plugin does not know where the themes are, and would bundle the whole library for them.
const paper = require('react-native-paper/lib/mappings.json');

const themes = ['MD3LightTheme', 'MD3DarkTheme'].map((name) => [
  name,
  { path: 'lib/module/styles/themes', name },
]);

module.exports = { ...paper, mappings: { ...paper.mappings, ...Object.fromEntries(themes) } };
