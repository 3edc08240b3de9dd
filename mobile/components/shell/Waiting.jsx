import { useTranslation } from 'react-i18next';
import { Header, Loaded, Screen, SkeletonCards } from '../ui';

// Stands in for a screen until its code has come, or the `query` that every screen needs.
export function Waiting({ query }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.appName')} back={false} />}>
      {query ? <Loaded query={query} /> : <SkeletonCards />}
    </Screen>
  );
}
