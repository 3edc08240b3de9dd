import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { forgetMessage } from '../../services/unsentMessages';
import { radius, space, themedStyles } from '../../styles/theme';
import { Button, Column, Fact, Text } from '../ui';
import { PhotoButton } from '../ui/PhotoSheet';

const EVENT_ICONS = {
  quote: 'tag-outline',
  booking: 'shield-check-outline',
  window: 'calendar-clock-outline',
  extra: 'cash-plus',
};

function Event({ event: { type, payload }, createdAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { windowStart, windowEnd, totalMinor, amountMinor, previousTotalMinor } = payload;
  const text = t(`messages.events.${type}`, {
    window: windowStart && format.window(windowStart, windowEnd),
    amount: format.money(totalMinor ?? amountMinor ?? 0),
    before: format.money(previousTotalMinor ?? 0),
    context: previousTotalMinor === totalMinor ? 'samePrice' : undefined,
  });
  return (
    <Column gap="xs" align="center" style={styles.endsRun}>
      <View style={styles.event}>
        <Fact icon={EVENT_ICONS[type.split('_')[0]]} color="info" text={text} />
      </View>
      <Text variant="caption" color="muted">
        {format.dateTime(createdAt)}
      </Text>
    </Column>
  );
}

function Status({ isUnsent, problem, localId, createdAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (problem) {
    return (
      <>
        <Fact
          role="alert"
          icon="alert-circle-outline"
          color="danger"
          text={t('messages.refused', { problem })}
        />
        <Button
          small
          variant="dangerPlain"
          title={t('messages.discard')}
          onPress={() => forgetMessage(localId)}
        />
      </>
    );
  }
  if (isUnsent) return <Fact icon="clock-outline" text={t('messages.unsent')} />;
  return (
    <Text variant="caption" color="muted">
      {format.dateTime(createdAt)}
    </Text>
  );
}

// `isTimed` is false where a later message of the same run shows the time.
export function Message({ message, isTimed, onPhoto }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { event, isMine, isUnsent, text, hasPhoto, photoUrl } = message;
  if (event) return <Event {...message} />;
  const isFilled = isMine && !isUnsent;

  return (
    <Column
      role="group"
      aria-label={t(isMine ? 'messages.yours' : 'messages.theirs')}
      gap="xs"
      align={isMine ? 'flex-end' : 'flex-start'}
      style={[isMine ? styles.mineSide : styles.theirSide, isTimed && styles.endsRun]}
    >
      {photoUrl ? (
        <PhotoButton
          url={photoUrl}
          label={t('messages.photo')}
          style={styles.photo}
          onPress={() => onPhoto(photoUrl)}
        />
      ) : null}
      {hasPhoto && !photoUrl && <Fact icon="image-off-outline" text={t('messages.photoGone')} />}
      {text ? (
        <View style={[styles.bubble, isMine ? styles.mine : styles.theirs, isUnsent && styles.unsent]}>
          <Text selectable color={isFilled ? 'onPrimary' : 'text'}>
            {text}
          </Text>
        </View>
      ) : null}
      {isTimed && <Status {...message} />}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tones, shadows }) => ({
  mineSide: { marginStart: '16%' },
  theirSide: { marginEnd: '16%' },
  endsRun: { marginBottom: space.sm },
  bubble: {
    maxWidth: '100%',
    paddingVertical: space.sm + 2,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.lg,
  },
  mine: { borderBottomEndRadius: radius.xs, backgroundColor: colors.primary },
  theirs: { borderBottomStartRadius: radius.xs, backgroundColor: colors.card, boxShadow: shadows.card },
  unsent: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  photo: { width: 200, height: 150 },
  event: {
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: tones.info.tint,
  },
}));
