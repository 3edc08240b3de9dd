import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat, useUser } from '../../context/AppContext';
import { HelpButton } from '../help/HelpButton';
import { Beside, Button, Callout, Card, Column, IconDisc, Text, Timeline } from '../ui';

// Where a collector's or provider's application stands. Draws nothing once it is approved.
export function VettingNotice({ hasHelp = true }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { demo } = useConfig();
  const { role, profile } = useUser();
  if (!profile || profile.vetStatus === 'approved') return null;
  const isRejected = profile.vetStatus === 'rejected';

  return (
    <Card gap="lg">
      <Beside>
        <IconDisc
          icon={isRejected ? 'shield-alert-outline' : 'shield-search'}
          tone={isRejected ? 'danger' : 'warning'}
          size={52}
        />
        <Column gap="xxs" grow>
          <Text variant="heading">{t(`account.vetting.${profile.vetStatus}`)}</Text>
          <Text variant="small" color="muted">
            {t(`account.vetting.${profile.vetStatus}Text`)}
          </Text>
        </Column>
      </Beside>
      <Timeline
        steps={[
          { title: t('account.vetting.sent'), time: format.relative(profile.submittedAt), state: 'done' },
          {
            title: t('account.vetting.check'),
            detail: isRejected && profile.rejectionReason,
            state: isRejected ? 'failed' : 'current',
          },
          { title: t(`account.vetting.${role}`), state: 'todo' },
        ]}
      />
      {isRejected && (
        <Button title={t('account.vetting.again')} onPress={() => router.push('/application')} />
      )}
      {demo && !isRejected && <Callout text={t('demo.vetting')} />}
      {hasHelp && <HelpButton />}
    </Card>
  );
}
