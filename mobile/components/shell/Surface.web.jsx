import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { InteractionManager, View } from 'react-native';
import { useTheme } from '../../styles/theme';

// Without a deadline in milliseconds, a list draws more rows only once the browser reports that it is idle,
// which it may never do.
InteractionManager.setDeadline(8);

// Browsers need no gesture handler, and leaving it out keeps it and Reanimated off the first load.
export function Surface(props) {
  const { language } = useTranslation().i18n;
  const { isDark } = useTheme();

  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [language, isDark]);

  return <View {...props} />;
}
