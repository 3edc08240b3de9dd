import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { contestPickup } from '../../services/api/pickups';
import { Button, Callout, Column, ReasonSheet, Text } from '../ui';

const TONES = { open: 'warning', corrected: 'brand', overturned: 'brand', upheld: 'neutral' };

export function Contest({ pickup: { id, status, contestStatus, contestUntil } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isAsking, setAsking] = useState(false);
  const subject = status === 'rejected' || contestStatus === 'overturned' ? 'rejection' : 'weights';
  const words = (name) => t(`pickup.contest.${subject}.${name}`);
  const isOpen = useNow() < Date.parse(contestUntil);
  const contest = useAction(({ note }) => contestPickup(id, { reason: note }), {
    inlineError: true,
    onSuccess: () => setAsking(false),
  });

  return (
    <>
      {contestStatus && (
        <Callout tone={TONES[contestStatus]} icon="scale-balance" text={words(contestStatus)} />
      )}
      {isOpen && (
        <Column gap="xs">
          <Button
            title={words('title')}
            icon="scale-balance"
            variant="outline"
            needsNetwork
            onPress={() => setAsking(true)}
          />
          <Text variant="small" color="muted" align="center">
            {t('pickup.contest.until', { time: format.dateTime(contestUntil) })}
          </Text>
        </Column>
      )}
      <ReasonSheet
        visible={isAsking}
        title={words('title')}
        text={words('text')}
        placeholder={words('placeholder')}
        confirmTitle={t('pickup.contest.send')}
        busy={contest.isBusy}
        error={contest.errorText}
        onConfirm={contest.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
