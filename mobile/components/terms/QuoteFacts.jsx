// The lines that say what a quote offers, on its card and at checkout.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { space, TOUCH_SIZE } from '../../styles/theme';
import { Fact, Row, Text, Touchable } from '../ui';
import { fitText, fitTone, oneParagraph, workText } from './wording';

const SHORT_NOTE = 120;

export function Arrival({ quote, fit }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="none" justify="space-between" wrap>
      <Fact icon="clock-outline" color="text" text={format.window(quote.windowStart, quote.windowEnd)} />
      <Text variant="caption" color={fitTone(fit)} style={styles.pastIcon}>
        {fitText(fit, { t, format })}
      </Text>
    </Row>
  );
}

export function Materials({ isIncluded }) {
  const { t } = useTranslation();
  return isIncluded ? (
    <Fact icon="package-variant-closed-check" text={t('terms.withMaterials')} />
  ) : (
    <Fact icon="package-variant-closed-remove" color="warning" text={t('terms.withoutMaterials')} />
  );
}

// "Fixed price · about 2 h"
export function Work({ terms: { kind, workMinutes } }) {
  const { t } = useTranslation();
  const span = workText(workMinutes, { t, format: useFormat() });
  return <Fact icon="timer-outline" text={`${t(`terms.kinds.${kind}`)} · ${t('terms.work', { span })}`} />;
}

// A long note shows its start until it is tapped.
export function Note({ text: typed, isWhole }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!typed) return null;
  const text = oneParagraph(typed);
  if (isWhole || text.length <= SHORT_NOTE) return <Fact icon="message-text-outline" text={text} />;
  return (
    <Touchable aria-expanded={isOpen} style={styles.note} onPress={() => setOpen(!isOpen)}>
      <Fact icon="message-text-outline" text={text} numberOfLines={isOpen ? undefined : 2} />
      <Text variant="label" color="primary" style={styles.pastIcon}>
        {t(isOpen ? 'terms.note.less' : 'terms.note.more')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pastIcon: { paddingStart: 18 + space.sm },
  note: { minHeight: TOUCH_SIZE },
});
