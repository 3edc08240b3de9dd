import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { space, TOUCH_SIZE } from '../../styles/theme';
import { Avatar, Column, Fact, Icon, Row, Text, Touchable } from '../ui';

function Rating({ ratingAvg, reviewCount }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNew = reviewCount === 0;
  return (
    <Row gap="xs">
      <Icon name={isNew ? 'sprout' : 'star'} size={16} color={isNew ? 'info' : 'star'} />
      <Text variant="label" color={isNew ? 'info' : 'text'}>
        {isNew ? t('quotes.new') : format.rating(ratingAvg)}
        {!isNew && (
          <Text variant="small" color="muted">
            {` · ${t('quotes.reviews', { count: reviewCount })}`}
          </Text>
        )}
      </Text>
    </Row>
  );
}

// Who sent a quote. It opens their profile.
export function ProviderLine({ quote, grow }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      accessibilityHint={t('quotes.openProfile')}
      style={[styles.line, grow && styles.grow]}
      onPress={() => router.push(`/providers/${quote.providerId}`)}
    >
      <Avatar name={quote.providerName} url={quote.providerAvatarUrl} />
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {quote.providerName}
        </Text>
        <Rating {...quote} />
      </Column>
    </Touchable>
  );
}

export function Verified({ checkedAt, color }) {
  const { t } = useTranslation();
  const date = useFormat().date(checkedAt);
  return <Fact icon="shield-check" color={color} text={t('quotes.verified', { date })} />;
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm + 2 },
  // Any narrower and what stands beside it moves to the next line.
  grow: { flex: 1, minWidth: 160 },
});
