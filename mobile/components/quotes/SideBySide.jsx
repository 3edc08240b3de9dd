import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { space } from '../../styles/theme';
import { Avatar, Beside, Button, Column, Pill, Row, Sheet, Text } from '../ui';
import { Criteria, Name } from './Criteria';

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
export function SideBySide({ quotes, stale, visible, onClose, onAccept }) {
  const { t } = useTranslation();
  const isStacked = useIsCramped();
  const chosen = useRef(null);

  function choose(quote) {
    chosen.current = quote;
    onClose();
  }
  function leave() {
    if (chosen.current) onAccept(chosen.current);
    chosen.current = null;
  }

  const accepts = (
    <Beside gap="xs" align="flex-end">
      {quotes.map((quote) => (
        <Column key={quote.id} gap="xs" grow>
          <Name quote={quote} />
          <Button
            small
            needsNetwork
            variant={quote === quotes[0] ? 'primary' : 'tinted'}
            disabled={stale.has(quote.id)}
            title={stale.has(quote.id) ? t(`quotes.outcome.${stale.get(quote.id)}`) : t('quotes.accept')}
            label={t('quotes.acceptNamed', { name: quote.providerName })}
            style={styles.narrow}
            onPress={() => choose(quote)}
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
      onHidden={leave}
      footer={!isStacked && accepts}
    >
      <Column gap="sm">
        {!isStacked && <Heads quotes={quotes} />}
        <Criteria quotes={quotes} />
      </Column>
      {isStacked && accepts}
    </Sheet>
  );
}

const styles = StyleSheet.create({ narrow: { paddingHorizontal: space.xs } });
