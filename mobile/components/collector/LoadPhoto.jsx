import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { photoUri } from '../../services/outbox';
import { radius } from '../../styles/theme';
import { ListRow, RowGroup } from '../ui';

// The row that takes a photo of the load, and then shows it.
export function LoadPhoto({ photo, onTake }) {
  const { t } = useTranslation();
  const source = useMemo(() => photo && { uri: photoUri(photo) }, [photo]);
  return (
    <RowGroup>
      <ListRow
        icon="camera-outline"
        start={source && <Image aria-hidden source={source} style={styles.thumb} />}
        title={t(photo ? 'collector.outside.photoAdded' : 'collector.outside.takePhoto')}
        subtitle={t(photo ? 'collector.outside.retake' : 'collector.outside.photoHint')}
        onPress={() => onTake()}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ thumb: { width: 56, height: 56, borderRadius: radius.sm } });
