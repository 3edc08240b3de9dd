import { setStringAsync } from 'expo-clipboard';
import { toast } from '../../services/toast';
import { radius, space, themedStyles } from '../../styles/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

// A code with a button that copies it. The other props are that button's name and its two toasts.
export function CodeTicket({ code, label, copied, notCopied }) {
  const styles = useStyles();

  async function copy() {
    if (await setStringAsync(code)) toast.success(copied);
    else toast.error(notCopied);
  }

  return (
    <Row style={styles.ticket}>
      <Text variant="heading" color="brand" selectable grow maxFontSizeMultiplier={1.3} style={styles.code}>
        {code}
      </Text>
      <IconButton icon="content-copy" variant="outline" label={label} onPress={copy} />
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
