export { LinearGradient as Wash } from 'expo-linear-gradient';
export { Circle, Svg } from 'react-native-svg';
