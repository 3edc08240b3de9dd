import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useData';
import { outstandingRecord } from '../../services/api/profile';
import { walletRecord } from '../../services/api/wallet';
import { Header, ListRow, RecordScreen, RowGroup, Section } from '../ui';
import { DeletionButton } from '../account/DeletionButton';
import { Outstanding } from './Outstanding';

const STAGES = { now: 'logout', meanwhile: 'undo-variant', later: 'eraser', delay: 'timer-sand' };

export default function DeletionScreen() {
  const { t } = useTranslation();
  const query = useRecord(outstandingRecord);
  const wallet = useRecord(walletRecord).data;

  return (
    <RecordScreen
      query={query}
      header={<Header title={t('profile.deletion.header')} />}
      footer={() => <DeletionButton />}
    >
      {(outstanding) => (
        <>
          <Outstanding outstanding={outstanding} wallet={wallet} />
          <Section title={t('profile.deletion.whatHappens')}>
            <RowGroup>
              {Object.entries(STAGES).map(([stage, icon]) => (
                <ListRow
                  key={stage}
                  icon={icon}
                  tone="neutral"
                  title={t(`profile.deletion.stages.${stage}.title`)}
                  subtitle={t(`profile.deletion.stages.${stage}.text`)}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
    </RecordScreen>
  );
}
