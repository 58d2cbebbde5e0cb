// Metro keeps whatever a library imports. These are [importer, import] pairs that the app never runs.
const UNUSED = [
  // The icon fonts of native tabs (16 MB on Android) and of Paper (1.3 MB). The app's icons are Ionicons.
  [/./, /^@expo-google-fonts\/material-symbols/],
  [/react-native-paper/, /MaterialCommunityIcons$/],
  // Messages in other languages, and tools that turn schemas into code or JSON and back.
  [/[\\/]zod[\\/]/, /\/(locales\/index|compile|serialize|deserialize|from-json-schema)\.c?js$/],
  // Only the streaming parser is used, not the DOM helpers.
  [/[\\/]htmlparser2[\\/]/, /^dom(handler|utils)$/],
  // Lists are FlashLists. A direct import of FlatList, as the calendar has, still works.
  [/react-native-web.dist.(index|vendor.*Animated)\.js$/, /(Flat|Section|Virtualized)List$/],
];

module.exports = (importer, name) =>
  UNUSED.some(([from, unused]) => unused.test(name) && from.test(importer));
