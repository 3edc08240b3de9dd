// React Native's own keyboard events miss Android's dialogs, and misjudge an edge-to-edge window.
// `spare` is the room at the foot that only clears the home bar or the tabs, and which the keyboard may cover.
import { useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

// A field's hint or error.
const BENEATH_FIELD = 48;

export function ShrinksForKeyboard({ spare, ...view }) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-spare} {...view} />;
}

// For use inside ShrinksForKeyboard, where the library's scroll view would make room a second time.
export function KeepsFocusInView(scroll) {
  const view = useRef(null);
  const content = useRef(null);
  const offset = useRef(0);

  function reveal({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (x, y, width, height) => {
      const least = Math.min(y, y + height + BENEATH_FIELD - layout.height);
      if (offset.current < least) view.current.scrollTo({ y: least, animated: false });
    });
  }

  return (
    <ScrollView
      ref={view}
      innerViewRef={content}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={reveal}
      {...scroll}
    />
  );
}

export function ScrollsToFocus({ spare, footerHeight, ...scroll }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={BENEATH_FIELD + Math.max(footerHeight - spare, 0)}
      extraKeyboardSpace={-spare}
      {...scroll}
    />
  );
}

export function RidesOnKeyboard({ spare, onHeight, ...view }) {
  return (
    <KeyboardStickyView
      offset={{ opened: spare }}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      {...view}
    />
  );
}
