import { use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useOnline';
import { usePickedPhoto } from '../../hooks/usePickedPhoto';
import { uploadPhoto } from '../../services/api/photos';
import { toPhotoFile } from '../../services/photoPicking';
import { toast } from '../../services/toast';
import { radius, space, themedStyles, useTheme } from '../../styles/theme';
import { Field } from './Field';
import { HoldFooter } from './footerHold';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Photo } from './Photo';
import { ListRow } from './Rows';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Lets the user take or choose a photo, and calls `onAsset` with the picker's asset. Draw `sheet` anywhere.
// `name` tells apart the pickers of one screen.
export function usePhotoChoice(onAsset, name) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const chosen = useRef(null);
  const open = usePickedPhoto(name, onAsset);

  async function pick(from) {
    chosen.current = null;
    const problem = await open(from);
    if (problem) toast.error(t(`common.photo.${problem}`));
  }

  const choose = (from) => () => {
    chosen.current = from;
    setAsking(false);
  };

  const sheet = (
    <Sheet
      visible={isAsking}
      title={t('common.photo.add')}
      onClose={choose(null)}
      onHidden={() => chosen.current && pick(chosen.current)}
    >
      <Column gap="none">
        <ListRow icon="camera-outline" title={t('common.photo.take')} onPress={choose('camera')} />
        <ListRow
          icon="image-outline"
          tone="info"
          title={t('common.photo.choose')}
          onPress={choose('library')}
        />
      </Column>
    </Sheet>
  );

  // A browser's own file dialog already offers the camera.
  const start = () => (Platform.OS === 'web' ? pick('library') : setAsking(true));
  return { start, sheet };
}

// Picks, shrinks and uploads one photo, then calls `onPhoto({ id, url })`.
export function usePhotoUpload(onPhoto, name) {
  const { t } = useTranslation();
  const hold = use(HoldFooter);
  const upload = useAction((file) => hold(uploadPhoto(file)), {
    onSuccess: (photo) => onPhoto(photo),
    refresh: false,
  });
  const send = (asset) =>
    hold(toPhotoFile(asset)).then(upload.run, () => toast.error(t('common.photo.unreadable')));
  return { ...usePhotoChoice(send, name), isBusy: upload.isBusy };
}

// `photos` is a list of `{ id, url }`.
export function PhotoPicker({ photos, onChange, max = 1, ...field }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useOnline();
  const { start, isBusy, sheet } = usePhotoUpload((photo) => onChange([...photos, photo]), field.label);

  return (
    <Field {...field}>
      <Row wrap>
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <Photo
              url={photo.url}
              thumb
              label={t('common.photo.numbered', { number: index + 1 })}
              style={styles.tile}
            />
            <Touchable
              label={t('common.photo.remove', { number: index + 1 })}
              onPress={() => onChange(photos.filter(({ id }) => id !== photo.id))}
              style={styles.removeTarget}
            >
              <View style={styles.remove}>
                <Icon name="close" size={16} color="onInverse" />
              </View>
            </Touchable>
          </View>
        ))}
        {photos.length < max && (
          <Touchable
            label={t('common.photo.add')}
            aria-busy={isBusy}
            disabled={isBusy || !isOnline}
            onPress={start}
            style={[styles.add, photos.length === 0 && styles.wide]}
          >
            {isBusy ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon
                name={isOnline ? 'camera-plus-outline' : 'cloud-off-outline'}
                size={24}
                color={isOnline ? 'primary' : 'muted'}
              />
            )}
            <Text variant="caption" color={isOnline ? 'primary' : 'muted'} align="center">
              {isOnline
                ? t(isBusy ? 'common.photo.sending' : 'common.photo.add')
                : t('common.offline.needed')}
            </Text>
          </Touchable>
        )}
      </Row>
      {sheet}
    </Field>
  );
}

const TILE = 92;

const useStyles = themedStyles(({ colors }) => ({
  tile: { width: TILE, height: TILE },
  add: {
    width: TILE,
    minHeight: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  wide: { width: '100%' },
  removeTarget: { position: 'absolute', top: -6, end: -6, padding: 10 },
  remove: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.inverse,
  },
}));
