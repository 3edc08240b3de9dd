import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useData';
import { charityRecord } from '../../services/api/rewards';
import { Button, Header, RecordScreen } from '../ui';
import { CharityCard } from './CharityCard';

export default function CharityScreen() {
  const { t } = useTranslation();
  const query = useRecord(charityRecord(useLocalSearchParams().id));
  return (
    <RecordScreen query={query} header={<Header title={t('rewards.donate.charity')} />}>
      {(charity) => (
        <CharityCard charity={charity}>
          <Button
            small
            variant="tinted"
            title={t('rewards.donate.all')}
            onPress={() => router.push('/rewards?tab=donate')}
          />
        </CharityCard>
      )}
    </RecordScreen>
  );
}
