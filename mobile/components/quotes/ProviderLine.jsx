import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { space, TOUCH_SIZE } from '../../styles/theme';
import { Avatar, Column, Fact, Icon, Row, Text, Touchable } from '../ui';

function Rating({ ratingAvg, reviewCount }) {
  const { t } = useTranslation();
  const isNew = reviewCount === 0;
  return (
    <Row gap="xs">
      <Icon name={isNew ? 'sprout' : 'star'} size={16} color={isNew ? 'info' : 'star'} />
      <Text variant="label" color={isNew ? 'info' : 'text'}>
        {isNew ? t('quotes.new') : ratingAvg.toFixed(1)}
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
export function ProviderLine({ quote }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      accessibilityHint={t('quotes.openProfile')}
      style={styles.line}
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

export function Materials({ isIncluded }) {
  const { t } = useTranslation();
  return isIncluded ? (
    <Fact icon="package-variant-closed-check" text={t('quotes.materials.included')} />
  ) : (
    <Fact icon="package-variant-closed-remove" color="warning" text={t('quotes.materials.excluded')} />
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm + 2 },
});
