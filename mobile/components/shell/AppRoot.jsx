import { LocaleDirContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useIsRtl } from '../../hooks/useIsRtl';
import { queryClient } from '../../services/cache';
import { watchConnection } from '../../services/connection';
import { restorePreferences } from '../../services/preferences';
import { restoreSession } from '../../services/session';
import { fontFiles } from '../../styles/fontFiles';
import { MAX_WIDTH, themedStyles } from '../../styles/theme';
import { Directed } from '../ui';
import { ToastHost } from '../ui/ToastHost';
import { AppProvider } from './AppProvider';
import { Surface } from './Surface';

SplashScreen.preventAutoHideAsync();

// Whatever cannot be restored, the app still opens: in English, signed out or in the system's font.
const restore = () => Promise.allSettled([restorePreferences(), restoreSession(), loadAsync(fontFiles)]);

export function AppRoot({ children }) {
  const styles = useStyles();
  const isRtl = useIsRtl();
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    restore().then(() => {
      setRestored(true);
      SplashScreen.hideAsync();
    });
    return watchConnection();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <LocaleDirContext value={isRtl ? 'rtl' : 'ltr'}>
        <Surface style={styles.backdrop}>
          <StatusBar style="light" />
          <Directed role="main" style={styles.column}>
            {isRestored && <AppProvider>{children}</AppProvider>}
            <ToastHost />
          </Directed>
        </Surface>
      </LocaleDirContext>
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
