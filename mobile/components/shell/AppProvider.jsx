import { MINUTE, SECOND } from '@greenstoop/core/durations.js';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppContext } from '../../context/AppContext';
import { userQuery } from '../../services/api/account';
import { configQuery, serverNow } from '../../services/api/config';
import { JUST_FETCHED } from '../../services/cache';
import { session } from '../../services/session';
import { createFormat } from '../../utils/format';
import { useStore } from '../../utils/store';
import { BackgroundWork } from './BackgroundWork';

// The demo's clock can be moved from another window.
const configPoll = ({ state }) => (state.data?.demo ? 10 * SECOND : 10 * MINUTE);
// Someone who waits to be vetted learns the outcome without restarting.
const userPoll = ({ state }) => (state.data?.status === 'pending' ? 5 * SECOND : 5 * MINUTE);

export function AppProvider({ children }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const signIn = useStore(session);
  const configState = useQuery({ ...configQuery, refetchInterval: configPoll, staleTime: JUST_FETCHED });
  const userState = useQuery({
    ...userQuery(signIn?.userId),
    enabled: Boolean(signIn),
    refetchInterval: userPoll,
    staleTime: JUST_FETCHED,
  });

  const config = configState.data;
  const user = signIn ? userState.data : undefined;
  const awaited = !config ? configState : signIn && !user ? userState : null;
  const format = useMemo(
    () => config && createFormat({ t, language, config, now: serverNow }),
    [t, language, config],
  );
  const value = useMemo(() => ({ config, user, format, awaited }), [config, user, format, awaited]);

  return (
    <AppContext value={value}>
      {children}
      {config && user?.role && <BackgroundWork key={user.id} />}
    </AppContext>
  );
}
