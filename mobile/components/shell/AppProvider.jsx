import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppContext } from '../../context/AppContext';
import { userQuery } from '../../services/api/account';
import { configQuery, serverNow } from '../../services/api/config';
import { JUST_FETCHED } from '../../services/cache';
import { followChanges } from '../../services/changes';
import { session } from '../../services/session';
import { createFormat } from '../../utils/format';
import { useStore } from '../../utils/store';
import { Afterwards } from '../ui';
import { BackgroundWork } from './BackgroundWork';
import { LostAnswers } from './LostAnswers';

export function AppProvider({ children }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const signIn = useStore(session);
  const configState = useQuery({ ...configQuery, staleTime: JUST_FETCHED });
  const userState = useQuery({
    ...userQuery(signIn?.userId),
    enabled: Boolean(signIn),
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

  useEffect(() => (signIn ? followChanges(signIn) : undefined), [signIn]);

  return (
    <AppContext value={value}>
      <LostAnswers>{children}</LostAnswers>
      <Afterwards>{config && user?.role && <BackgroundWork key={user.id} />}</Afterwards>
    </AppContext>
  );
}
