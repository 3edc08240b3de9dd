import { revisedParts } from '@greenstoop/core/quote-terms.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { Icon, Row, Text } from '../ui';
import { Inset } from './Inset';
import { taskNames, workText } from './wording';

const wordsFor = (tasks, { t, format }) => ({
  price: ({ totalMinor }) => format.money(totalMinor),
  kind: ({ kind }) => t(`terms.kinds.${kind}`),
  tasks: ({ leftOutTasks }) =>
    leftOutTasks.length
      ? t('terms.revision.without', { tasks: taskNames(leftOutTasks, tasks, t) })
      : t('terms.allTasks'),
  materials: ({ includesMaterials }) =>
    t(includesMaterials ? 'terms.withMaterials' : 'terms.withoutMaterials'),
  window: ({ windowStart, windowEnd }) => format.window(windowStart, windowEnd),
  work: ({ workMinutes }) => t('terms.work', { span: workText(workMinutes, { t, format }) }),
  note: ({ note }) => note ?? t('terms.noNote'),
});

// What changed between two versions of a quote, old beside new. It takes no room if nothing did.
export function Revision({ before, after, tasks }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = before ? revisedParts(before, after) : [];
  if (parts.length === 0) return null;
  const words = wordsFor(tasks, { t, format });

  return (
    <Inset tone="info">
      <Text variant="caption" color="info">
        {t('terms.revision.title')}
      </Text>
      {parts.map((part) => {
        const [was, now] = [before, after].map(words[part]);
        return (
          <Row
            key={part}
            gap="xs"
            wrap
            accessible
            role="group"
            aria-label={t('terms.revision.spoken', { was, now })}
            style={styles.pair}
          >
            <Text variant="small" color="muted" numberOfLines={2} style={styles.was}>
              {was}
            </Text>
            <Row gap="xs" align="flex-start" style={styles.now}>
              <Icon name="arrow-right" size={18} color="info" />
              <Text variant="label" numberOfLines={2}>
                {now}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Inset>
  );
}

const styles = StyleSheet.create({
  pair: { rowGap: 0 },
  was: { textDecorationLine: 'line-through' },
  now: { flexShrink: 1 },
});
