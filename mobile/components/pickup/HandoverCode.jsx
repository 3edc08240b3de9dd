import { handoverPayload } from '@greenstoop/core/pickup-handover.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useAction } from '../../hooks/useAction';
import { issueNewCode } from '../../services/api/pickups';
import { light } from '../../styles/palettes';
import { radius, space } from '../../styles/theme';
import { Button, Callout, Card, Column, Directed, Text } from '../ui';

function Locked({ id }) {
  const { t } = useTranslation();
  const renew = useAction(() => issueNewCode(id), { success: t('pickup.code.renewed') });
  return (
    <Callout
      tone="danger"
      icon="lock-outline"
      title={t('pickup.code.locked')}
      text={t('pickup.code.lockedText')}
    >
      <Button title={t('pickup.code.renew')} busy={renew.isBusy} needsNetwork onPress={renew.run} />
    </Callout>
  );
}

export function HandoverCode({ pickup }) {
  const { t } = useTranslation();
  const { id, status, handoverCode, codeTriesLeft, leftOutside } = pickup;
  if (codeTriesLeft === 0) return <Locked id={id} />;

  return (
    <Card selected={status === 'arrived'} gap="sm">
      <Text variant="strong" align="center" role="heading" aria-level={2}>
        {t(leftOutside ? 'pickup.code.onBag' : 'pickup.code.title')}
      </Text>
      <Directed ltr>
        <Column gap="xs" align="center">
          {!leftOutside && (
            <View
              accessible
              role="img"
              aria-label={t('pickup.code.qr', { digits: [...handoverCode].join(' ') })}
              style={styles.paper}
            >
              <QRCode
                value={handoverPayload(pickup)}
                size={status === 'arrived' ? 200 : 150}
                color={light.colors.text}
                backgroundColor={light.colors.card}
              />
            </View>
          )}
          <Text variant="figure" align="center" maxFontSizeMultiplier={1.2} selectable style={styles.digits}>
            {handoverCode}
          </Text>
        </Column>
      </Directed>
      <Text variant="small" color="muted" align="center">
        {t(leftOutside ? 'pickup.code.onBagHint' : 'pickup.code.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark on light with a margin, in either theme.
  paper: { padding: space.lg, borderRadius: radius.md, backgroundColor: light.colors.card },
  digits: { letterSpacing: space.sm, paddingStart: space.sm },
});
