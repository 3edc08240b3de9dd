import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '../../hooks/useIsCramped';
import { currentToast, dismissToast } from '../../services/toast';
import { MAX_WIDTH, radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { createStore, useStore } from '../../utils/store';
import { Directed } from './Directed';
import { Icon, IconDisc } from './Icon';
import { Beside, Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  success: { icon: 'check', tone: 'brand' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
  info: { icon: 'bell-outline', tone: 'info' },
};

// A sheet covers the app, so each has a host of its own, and the newest one draws.
const hosts = createStore([]);

export function ToastHost() {
  const { t } = useTranslation();
  const id = useId();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasRoom = !useIsCramped();
  const shown = useStore(currentToast);
  const isTopmost = useStore(hosts).at(-1) === id;

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  if (!shown || !isTopmost) return null;
  const { kind, message, action } = shown;

  function act() {
    dismissToast();
    action.onPress();
  }

  return (
    <Directed style={[styles.place, { top: top + space.sm }]}>
      <Row gap="sm" role={kind === 'error' ? 'alert' : 'status'} style={styles.toast}>
        {hasRoom && <IconDisc {...LOOKS[kind]} size={32} />}
        <Column grow>
          <Beside gap={hasRoom ? 'sm' : 'none'}>
            <Text variant="label" color="onInverse" grow style={styles.message}>
              {message}
            </Text>
            {action && (
              <Touchable onPress={act} style={styles.control}>
                <Text variant="label" color="highlight">
                  {action.label}
                </Text>
              </Touchable>
            )}
          </Beside>
        </Column>
        <Touchable label={t('common.dismiss')} onPress={dismissToast} style={styles.control}>
          <Icon name="close" color="onInverse" size={18} />
        </Touchable>
      </Row>
    </Directed>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  place: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    zIndex: 10,
  },
  toast: {
    padding: space.xs,
    paddingStart: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.inverse,
    boxShadow: shadows.float,
  },
  message: { paddingVertical: space.sm },
  control: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
