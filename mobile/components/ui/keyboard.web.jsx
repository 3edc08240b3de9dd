// A browser makes room for its keyboard by itself.
import { ScrollView, View } from 'react-native';

export const ShrinksForKeyboard = ({ style, children }) => <View style={style}>{children}</View>;

export const KeepsFocusInView = ScrollView;

export const ScrollsToFocus = ({ spare, footerHeight, ...scroll }) => <ScrollView {...scroll} />;

export const RidesOnKeyboard = ({ children }) => children;
