import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSheetExit } from '../../hooks/quotes/useSheetExit';
import { useIsCramped } from '../../hooks/useIsCramped';
import { space } from '../../styles/theme';
import { Avatar, Beside, Column, Pill, Row, Sheet, Text } from '../ui';
import { AcceptButton } from './AcceptButton';
import { Criteria } from './Criteria';
import { Name } from './Criterion';

function Heads({ quotes }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" align="flex-start">
      {quotes.map((quote) => (
        <Column key={quote.id} gap="xs" align="center" grow>
          <Avatar name={quote.providerName} url={quote.providerAvatarUrl} size={36} />
          <Text variant="label" align="center" numberOfLines={2} style={styles.narrow}>
            {quote.providerName}
          </Text>
          {quote.tags.includes('best') && <Pill tone="lime" text={t('quotes.sorts.best')} />}
        </Column>
      ))}
    </Row>
  );
}

// Under large text the columns would break their words, so each criterion lists the providers instead.
export function SideBySide({ quotes, request, visible, onClose, onAccept }) {
  const { t } = useTranslation();
  const isStacked = useIsCramped();
  const { leaveFor, onHidden } = useSheetExit(onClose);

  const accepts = (
    <Beside gap="xs" align="flex-end">
      {quotes.map((quote) => (
        <Column key={quote.id} gap="xs" grow>
          <Name quote={quote} />
          <AcceptButton
            quote={quote}
            request={request}
            isLeading={quote.tags.includes('best')}
            style={styles.narrow}
            onPress={() => leaveFor(() => onAccept(quote))}
          />
        </Column>
      ))}
    </Beside>
  );

  return (
    <Sheet
      title={t('quotes.compare.title')}
      visible={visible}
      onClose={onClose}
      onHidden={onHidden}
      footer={!isStacked && accepts}
    >
      <Column gap="sm">
        {!isStacked && <Heads quotes={quotes} />}
        <Criteria
          quotes={quotes}
          request={request}
          onOpenReviews={({ providerId }) => leaveFor(() => router.push(`/providers/${providerId}`))}
        />
      </Column>
      {isStacked && accepts}
    </Sheet>
  );
}

const styles = StyleSheet.create({ narrow: { paddingHorizontal: space.xs } });
