import { LocaleDirContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { isRightToLeft } from '../../localization';
import { queryClient } from '../../services/cache';
import { watchConnection } from '../../services/connection';
import { preferences } from '../../services/preferences';
import { started } from '../../services/startup';
import { dark, light } from '../../styles/palettes';
import { MAX_WIDTH, ThemeContext, themedStyles } from '../../styles/theme';
import { useStore } from '../../utils/store';
import { Directed } from '../ui';
import { Crashed } from '../ui/Failures';
import { ToastHost } from '../ui/ToastHost';
import { AppProvider } from './AppProvider';
import { HeaderParts } from './HeaderParts';
import { Surface } from './Surface';

SplashScreen.preventAutoHideAsync();

// Every word and icon reads these two, so they are contexts: a subscription each would cost far more.
function ChosenLook({ children }) {
  const system = useColorScheme();
  const { theme } = useStore(preferences);
  useTranslation();
  return (
    <ThemeContext value={(theme === 'system' ? system : theme) === 'dark' ? dark : light}>
      <LocaleDirContext value={isRightToLeft() ? 'rtl' : 'ltr'}>{children}</LocaleDirContext>
    </ThemeContext>
  );
}

function Frame({ children }) {
  const styles = useStyles();
  return (
    <Surface style={styles.backdrop}>
      <StatusBar style="light" />
      <Directed role="main" style={styles.column}>
        {children}
        <ToastHost />
      </Directed>
    </Surface>
  );
}

export function AppRoot({ children }) {
  const start = useStore(started);

  useEffect(watchConnection, []);
  useEffect(() => {
    if (start) SplashScreen.hideAsync();
  }, [start]);

  return (
    <QueryClientProvider client={queryClient}>
      <ChosenLook>
        <HeaderParts>
          <Frame>
            {start?.error ? <Crashed error={start.error} /> : start && <AppProvider>{children}</AppProvider>}
          </Frame>
        </HeaderParts>
      </ChosenLook>
    </QueryClientProvider>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    backgroundColor: colors.page,
    boxShadow: shadows.float,
  },
}));
