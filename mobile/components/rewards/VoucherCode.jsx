import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { toast } from '../../services/toast';
import { radius, space, themedStyles } from '../../styles/theme';
import { IconButton, Row, Text } from '../ui';

export function VoucherCode({ code }) {
  const { t } = useTranslation();
  const styles = useStyles();

  async function copy() {
    if (await setStringAsync(code)) toast.success(t('rewards.vouchers.copied'));
    else toast.error(t('rewards.vouchers.notCopied'));
  }

  return (
    <Row style={styles.ticket}>
      <Text variant="heading" color="brand" selectable grow maxFontSizeMultiplier={1.3} style={styles.code}>
        {code}
      </Text>
      <IconButton
        icon="content-copy"
        variant="outline"
        label={t('rewards.vouchers.copy', { code })}
        onPress={copy}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  ticket: {
    padding: space.sm,
    paddingStart: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: tones.brand.tint,
  },
  code: { letterSpacing: 1, writingDirection: 'ltr' },
}));
