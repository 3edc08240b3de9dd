import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useSheetExit } from '../../hooks/quotes/useSheetExit';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { cancelRequest } from '../../services/api/serviceRequests';
import { editRequest } from '../requests/editing';
import { JobDescription } from '../terms/JobDescription';
import { leewayText } from '../terms/wording';
import { Button, Callout, Column, Fact, Sheet } from '../ui';

export function RequestFacts({ request }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column>
      <JobDescription job={request} />
      <Column gap="xs">
        <Fact icon="clock-outline" text={format.window(request.windowStart, request.windowEnd)} />
        <Fact icon="arrow-expand-horizontal" text={leewayText(request.leewayHours, { t, format })} />
        <Fact icon="map-marker-outline" text={request.address?.line ?? t('requests.status.needsAddress')} />
      </Column>
    </Column>
  );
}

export function RequestReach({ request, color }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { providerCount: count, expiresAt } = request;
  useNow();
  return (
    <Column gap="xs">
      <Fact
        icon="account-group-outline"
        color={color}
        text={count ? t('quotes.request.reach', { count }) : t('quotes.request.noReach')}
      />
      <Fact
        icon="timer-sand"
        color={color}
        text={t('quotes.request.expires', {
          when: format.relative(expiresAt),
          time: format.dateTime(expiresAt),
        })}
      />
    </Column>
  );
}

// Cancelling is confirmed in this same sheet, since iOS shows one at a time.
export function RequestSheet({ request, visible, onClose }) {
  const { t } = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  const cancel = useAction(() => cancelRequest(request.id), { onSuccess: onClose });
  const isOpen = request.status === 'open';
  const { leaveFor, onHidden } = useSheetExit(onClose);

  const footer = isConfirming ? (
    <>
      <Callout tone="warning" text={t('quotes.request.cancelWarning')} />
      <Button
        variant="danger"
        needsNetwork
        title={t('quotes.request.cancelConfirm')}
        busy={cancel.isBusy}
        onPress={cancel.run}
      />
      <Button variant="plain" title={t('quotes.request.keep')} onPress={onClose} />
    </>
  ) : (
    <>
      <Button
        variant="tinted"
        icon="pencil-outline"
        title={t('requests.edit.title')}
        onPress={() => leaveFor(() => editRequest(request.id))}
      />
      <Button
        small
        variant="dangerPlain"
        title={t('quotes.request.cancel')}
        onPress={() => setConfirming(true)}
      />
    </>
  );

  return (
    <Sheet
      title={t('quotes.request.title')}
      visible={visible}
      onClose={onClose}
      onHidden={() => {
        setConfirming(false);
        onHidden();
      }}
      footer={isOpen ? footer : null}
    >
      <RequestFacts request={request} />
      {isOpen && <RequestReach request={request} />}
    </Sheet>
  );
}
