// The browser needs no gesture library, which with its animation library is a fifth of the script.
export { View as GestureHandlerRootView } from 'react-native';
