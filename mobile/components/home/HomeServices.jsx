import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useConfig, useFormat } from '../../context/AppContext';
import { useUnread } from '../../hooks/messages/useUnread';
import { useNow } from '../../hooks/useNow';
import { space } from '../../styles/theme';
import { categoryLook } from '../../utils/catalogue';
import { bookingNews } from '../bookings/bookingNews';
import { requestStanding } from '../requests/requestStanding';
import { Card, IconDisc, ListRow, Pill, Row, RowGroup, Section, Text, Touchable } from '../ui';

// The width that a category's name needs at the usual text size.
const TILE_WIDTH = 76;

function useUnreadPill(thread) {
  const { t } = useTranslation();
  const count = useUnread(thread);
  return count > 0 ? <Pill tone="info" icon="message-text" text={t('inbox.new')} /> : undefined;
}

function RequestRow({ request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, category, quoteCount, lowestTotalMinor } = request;
  const { name, ...look } = requestStanding(request, useNow());
  const unread = useUnreadPill({ requestId: id });
  const isQuoted = name === 'quoted';
  const words = [
    t(`requests.status.${name}`, { count: quoteCount }),
    isQuoted && lowestTotalMinor && t('requests.from', { amount: format.money(lowestTotalMinor) }),
  ];
  return (
    <ListRow
      {...categoryLook(category)}
      title={format.category(category)}
      subtitle={words.filter(Boolean).join(t('terms.comma'))}
      end={unread ?? (isQuoted ? <Pill {...look} text={format.number(quoteCount)} /> : undefined)}
      onPress={() => router.push(`/requests/${id}`)}
    />
  );
}

function BookingRow({ booking }) {
  const { id, requestId, provider, category, status, windowStart, windowEnd, releaseAt } = booking;
  const { t } = useTranslation();
  const format = useFormat();
  const unread = useUnreadPill({ requestId, providerId: provider.id });
  const [news] = bookingNews(booking, 'resident', t);
  const detail = releaseAt
    ? t('bookings.releases', { when: format.relative(releaseAt) })
    : format.window(windowStart, windowEnd);
  return (
    <ListRow
      {...categoryLook(category)}
      title={`${format.category(category)} · ${t(`bookings.status.${status}`)}`}
      subtitle={news ?? detail}
      end={unread}
      onPress={() => router.push(`/bookings/${id}`)}
    />
  );
}

export function OpenServices({ requests, bookings }) {
  const { t } = useTranslation();
  if (requests.length + bookings.length === 0) return null;
  return (
    <Section title={t('home.yourServices')}>
      <RowGroup>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ServiceCategories() {
  const { t } = useTranslation();
  const format = useFormat();
  const { categories } = useConfig();
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.max(2, Math.min(4, Math.floor((width - 3 * space.lg) / (TILE_WIDTH * fontScale))));
  // Six make two rows of three, not four and two.
  const columns = Math.ceil(categories.length / Math.ceil(categories.length / fitting));
  return (
    <Section
      title={t('home.services')}
      action={{ title: t('home.bookService'), onPress: () => router.push('/book-service') }}
    >
      <Card style={styles.grid}>
        <Row gap="none" wrap align="flex-start">
          {categories.map((code) => (
            <Touchable
              key={code}
              style={[styles.tile, { width: `${100 / columns}%` }]}
              onPress={() => router.push({ pathname: '/book-service', params: { category: code } })}
            >
              <IconDisc {...categoryLook(code)} size={48} />
              <Text variant="caption" align="center">
                {format.category(code)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.sm },
  tile: { alignItems: 'center', gap: space.xs + 2, paddingVertical: space.sm },
});
