import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

// Whether this screen is the one on show. It follows just after the change of screen is drawn, which would
// otherwise wait for both screens to be worked out again.
export function useIsShown() {
  const navigation = useNavigation();
  const [isShown, setShown] = useState(navigation.isFocused);

  useEffect(() => {
    const follow = () => startTransition(() => setShown(navigation.isFocused()));
    follow();
    const stops = ['focus', 'blur'].map((event) => navigation.addListener(event, follow));
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return isShown;
}
