import { useCallback, useEffect, useRef } from 'react';
import { space } from '../../styles/theme';

// Scrolls just enough to show the child named `key`. Spread `scrollProps` on the ScrollView, and have
// each of its children call `onChildLayout(its key, event)`.
export function useKeptInView(key) {
  const ref = useRef(null);
  const seen = useRef({ top: 0, height: 0, children: {} });

  const reveal = useCallback(() => {
    const { top, height, children } = seen.current;
    const child = children[key];
    if (!child || !height) return;
    const y = Math.min(child.y - space.sm, Math.max(top, child.y + child.height + space.md - height));
    if (y !== top) ref.current?.scrollTo({ y });
  }, [key]);
  useEffect(reveal, [reveal]);

  return {
    scrollProps: {
      ref,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => (seen.current.top = nativeEvent.contentOffset.y),
      onLayout({ nativeEvent }) {
        seen.current.height = nativeEvent.layout.height;
        reveal();
      },
    },
    onChildLayout(childKey, { nativeEvent }) {
      seen.current.children[childKey] = nativeEvent.layout;
      if (childKey === key) reveal();
    },
  };
}
