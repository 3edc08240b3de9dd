import { REQUEST_LIFETIME } from '@greenstoop/core/booking-states.js';
import { HOUR } from '@greenstoop/core/durations.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useRequestForm } from '../../hooks/requests/useRequestForm';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { toast } from '../../services/toast';
import { Button, Callout, Fact, Header, IconButton, ListRow, RowGroup, Screen, Text } from '../ui';
import { NoWayToPay } from './NoWayToPay';
import { CategoryField, JobFields, missingOf, VisitFields } from './RequestFields';

const STEPS = [
  { name: 'job', required: ['category', 'description'] },
  { name: 'visit', required: ['addressId'] },
];

function Invitation({ name, onDrop }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="account-heart-outline"
        title={t('requests.form.invited', { name })}
        subtitle={t('requests.form.invitedHint')}
        end={
          <IconButton icon="close" variant="outline" label={t('requests.form.uninvite')} onPress={onDrop} />
        }
      />
    </RowGroup>
  );
}

export default function NewRequestScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, change, invitation, isReady, post } = useRequestForm();
  const [{ current, wasTried }, setProgress] = useState({ current: 0 });
  const isLast = current === STEPS.length - 1;
  const missing = missingOf(STEPS[current].required, values, t);
  const form = { values, change, errors: wasTried ? missing : {} };

  const stepBack = current > 0 ? () => setProgress({ current: current - 1 }) : undefined;
  useHardwareBack(stepBack);

  function advance() {
    if (Object.keys(missing).length > 0) {
      setProgress({ current, wasTried: true });
      toast.error(t('common.checkFields'));
    } else if (isLast) post.run();
    else setProgress({ current: current + 1 });
  }

  const header = (
    <Header
      title={t('requests.form.title')}
      steps={{ names: STEPS.map(({ name }) => t(`requests.form.steps.${name}`)), current }}
      back={stepBack}
    />
  );
  const footer = isLast ? (
    <>
      {post.errorText && <Callout tone="danger" text={post.errorText} />}
      <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {format.category(values.category)} ·{' '}
        {format.window(values.window.windowStart, values.window.windowEnd)}
      </Text>
      <Button title={t('requests.form.submit')} busy={post.isBusy} needsNetwork onPress={advance} />
    </>
  ) : (
    <Button title={t('common.continue')} onPress={advance} />
  );
  const fields = isLast ? (
    <>
      <VisitFields {...form} />
      <Fact icon="tag-outline" text={t('requests.form.free', { hours: REQUEST_LIFETIME / HOUR })} />
    </>
  ) : (
    <>
      <CategoryField {...form} />
      <JobFields {...form} />
    </>
  );

  return (
    <Screen key={current} header={header} footer={footer}>
      <NoWayToPay />
      {invitation && <Invitation {...invitation} />}
      {isReady && fields}
    </Screen>
  );
}
