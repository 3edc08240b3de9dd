import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';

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
