import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { photoUri } from '../../services/outbox';
import { radius } from '../../styles/theme';
import { ListRow, RowGroup } from '../ui';

export function LoadPhoto({ photo, onTake }) {
  const { t } = useTranslation();
  const source = useMemo(() => ({ uri: photoUri(photo) }), [photo]);
  return (
    <RowGroup>
      <ListRow
        start={<Image aria-hidden source={source} style={styles.thumb} />}
        title={t('collector.outside.photoAdded')}
        subtitle={t('collector.outside.retake')}
        onPress={() => onTake()}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ thumb: { width: 56, height: 56, borderRadius: radius.sm } });
