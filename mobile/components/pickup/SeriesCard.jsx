import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { changeSeries } from '../../services/api/pickups';
import { toast } from '../../services/toast';
import { Beside, Button, Card, ConfirmSheet, ListRow } from '../ui';
import { mixText, seriesWords } from './pickupWords';

// A repeating pickup as a whole. One of its pickups is skipped on its own screen.
export function SeriesCard({ series }) {
  const { t } = useTranslation();
  const format = useFormat();
  // A sheet keeps its words while it slides away.
  const [{ change, isOpen }, setQuestion] = useState({ change: 'pause' });
  const close = () => setQuestion({ change });
  const apply = useAction((chosen) => changeSeries(series.id, chosen), {
    onSuccess(_, chosen) {
      close();
      toast.success(t(`pickup.series.${chosen}.done`));
    },
  });
  const isPaused = series.status === 'paused';
  const title = seriesWords(series, { t, format });
  const button = (name) => ({
    small: true,
    grow: true,
    needsNetwork: true,
    title: t(`pickup.series.${name}.action`),
    label: `${t(`pickup.series.${name}.action`)}: ${title}`,
    onPress: () => setQuestion({ change: name, isOpen: true }),
  });

  return (
    <Card>
      <ListRow
        flush
        icon={isPaused ? 'pause' : 'repeat'}
        tone={isPaused ? 'warning' : 'info'}
        title={title}
        subtitle={
          isPaused ? t(`pickup.series.paused.${series.pauseReason}`) : mixText(series.estItems, { t, format })
        }
      />
      <Beside gap="sm" align="stretch">
        {isPaused ? (
          <Button {...button('resume')} busy={apply.isBusy && !isOpen} onPress={() => apply.run('resume')} />
        ) : (
          <Button {...button('pause')} variant="tinted" />
        )}
        <Button {...button('stop')} variant="dangerPlain" />
      </Beside>
      <ConfirmSheet
        visible={isOpen}
        danger={change === 'stop'}
        title={t(`pickup.series.${change}.question`)}
        text={t(`pickup.series.${change}.text`)}
        confirmTitle={t(`pickup.series.${change}.action`)}
        busy={apply.isBusy}
        onConfirm={() => apply.run(change)}
        onClose={close}
      />
    </Card>
  );
}
