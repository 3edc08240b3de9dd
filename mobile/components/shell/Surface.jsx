export { GestureHandlerRootView as Surface } from 'react-native-gesture-handler';
