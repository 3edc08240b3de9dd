import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Photo } from './Photo';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const SHARE_OF_SCREEN = 0.7;

// A photo of any shape, whole. Takes a Photo's props.
export function PhotoSheet({ visible, onClose, ...photo }) {
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  return (
    <Sheet visible={visible} onClose={onClose} title={photo.label}>
      <Photo {...photo} fit="contain" style={{ height }} />
    </Sheet>
  );
}

// A photo that opens whole at a tap. Where it can vanish while open, as in a list that others change, give
// `onPress` and keep one PhotoSheet on the screen, so that it stays open.
export function PhotoButton({ onPress, thumb, fit, style, ...photo }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('common.photo.open', { name: photo.label })}
        onPress={onPress ?? (() => setOpen(true))}
      >
        <Photo {...photo} thumb={thumb} fit={fit} style={style} />
      </Touchable>
      {!onPress && <PhotoSheet {...photo} visible={isOpen} onClose={() => setOpen(false)} />}
    </>
  );
}
