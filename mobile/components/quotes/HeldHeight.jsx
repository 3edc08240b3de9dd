import { useState } from 'react';
import { View } from 'react-native';

// While `isHeld`, it keeps the height that it last had, whatever becomes of its content.
export function HeldHeight({ isHeld, children }) {
  const [height, setHeight] = useState();
  const measure = ({ nativeEvent }) => (!isHeld || !height) && setHeight(nativeEvent.layout.height);
  return (
    <View style={isHeld && { height }} onLayout={measure}>
      {children}
    </View>
  );
}
