import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useIsCramped } from '../../hooks/useIsCramped';
import { printDocument, shareDocument } from '../../services/documents';
import { materialLook } from '../../utils/catalogue';
import { Beside, Button, Card, Column, Divider, Fact, IconDisc, Photo, Row, Text, ValueRow } from '../ui';
import { receiptDocument } from './receiptDocument';
import { receiptWords } from './receiptWords';

const Rows = ({ rows }) => (
  <Column gap="xs">
    {rows.map((row) => (
      <ValueRow key={row.label} {...row} />
    ))}
  </Column>
);

const Figures = ({ figures }) => (
  <Row gap="sm" align="flex-start">
    {figures.map(({ label, value }) => (
      <Column key={label} gap="none" grow accessible>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text>{value}</Text>
      </Column>
    ))}
  </Row>
);

function Line({ materialCode, name, points, figures, zeroReason }) {
  const hasRoom = !useIsCramped();
  return (
    <Column gap="sm">
      <Beside gap="sm">
        {hasRoom && <IconDisc {...materialLook(materialCode)} size={36} />}
        <Text variant="strong" grow>
          {name}
        </Text>
        <Text variant="strong" color={zeroReason ? 'muted' : 'brand'}>
          {points}
        </Text>
      </Beside>
      {hasRoom ? <Figures figures={figures} /> : <Rows rows={figures} />}
      {zeroReason && <Fact icon="information-outline" color="warning" text={zeroReason} />}
      <Divider />
    </Column>
  );
}

const PHOTO_SHAPE = { height: 200 };

// The collector's photo of a load that was left outside, or of the place where it should have been.
export function LoadPicture({ pickup: { loadPhotoUrl } }) {
  const { t } = useTranslation();
  return loadPhotoUrl ? <Photo url={loadPhotoUrl} label={t('pickup.loadPhoto')} style={PHOTO_SHAPE} /> : null;
}

// The same for both sides. Only the collector's answer carries the fee.
export function PickupReceipt({ pickup }) {
  const { t } = useTranslation();
  const words = receiptWords(pickup, { t, format: useFormat() });
  const print = useAction(() => printDocument(receiptDocument(words)), { refresh: false });
  const share = useAction(() => shareDocument(receiptDocument(words)), { refresh: false });

  return (
    <Card>
      <Row justify="space-between" align="baseline" wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {words.title}
        </Text>
        <Text variant="small" color="muted">
          {words.reference}
        </Text>
      </Row>
      {words.lines.map((line) => (
        <Line key={line.materialCode} {...line} />
      ))}
      <Rows rows={words.totals} />
      <Divider />
      <Rows rows={words.facts} />
      <LoadPicture pickup={pickup} />
      <Beside gap="sm">
        <Button
          variant="tinted"
          small
          grow
          icon="printer-outline"
          title={t('pickup.receipt.print')}
          busy={print.isBusy}
          onPress={print.run}
        />
        <Button
          variant="tinted"
          small
          grow
          icon="share-variant-outline"
          title={t('pickup.receipt.share')}
          busy={share.isBusy}
          onPress={share.run}
        />
      </Beside>
    </Card>
  );
}
