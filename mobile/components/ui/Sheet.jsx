import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { MAX_WIDTH, radius, space, themedStyles, useTheme } from '../../styles/theme';
import { IconButton } from './Button';
import { Directed } from './Directed';
import { KeepsFocusInView, ShrinksForKeyboard } from './keyboard';
import { Column, Row } from './Layout';
import { Modal } from './Modal';
import { admitPress } from './tapGuard';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

// `onModalHide` comes when iOS is asked to dismiss the sheet, and `onDismiss`, which only iOS has, when it has.
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

// iOS presents one thing at a time, and cannot dismiss a sheet from beneath another or a picker: open those from
// `onHidden`. A sheet that is unmounted while open simply goes, without `onHidden`.
export function Sheet({ visible, onClose, onHidden, title, text, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const timing = useReducedMotion() ? 1 : 220;
  const spare = Math.max(bottom - space.lg, 0);

  // A list can hold many sheets; one that was never opened costs nothing.
  const [wasOpened, setWasOpened] = useState(false);
  if (visible && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;

  return (
    <Modal
      isVisible={Boolean(visible)}
      role="group"
      aria-label={title}
      onBackdropPress={(event) => admitPress(event) && onClose()}
      onBackButtonPress={onClose}
      {...{ [HIDDEN_EVENT]: onHidden }}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver={Platform.OS !== 'web'}
      animationInTiming={timing}
      animationOutTiming={timing}
      backdropTransitionInTiming={timing}
      backdropTransitionOutTiming={timing}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      style={styles.modal}
    >
      <ShrinksForKeyboard spare={spare} style={styles.room}>
        <Directed style={[styles.sheet, { marginTop: top + space.xxl, paddingBottom: space.lg + spare }]}>
          <Row style={styles.head}>
            <Text variant="title" role="heading" aria-level={2} numberOfLines={3} grow>
              {title}
            </Text>
            <IconButton icon="close" variant="outline" label={t('common.close')} onPress={onClose} />
          </Row>
          <KeepsFocusInView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.scroll}
            contentContainerStyle={styles.body}
          >
            {text ? <Text color="muted">{text}</Text> : null}
            {children}
          </KeepsFocusInView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Directed>
      </ShrinksForKeyboard>
      <ToastHost />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  modal: { margin: 0 },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.card,
  },
  head: { padding: space.lg, paddingBottom: space.xs },
  scroll: { flexGrow: 0 },
  body: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
