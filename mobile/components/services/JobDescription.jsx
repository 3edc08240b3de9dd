import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo, Row, Sheet, Text, Touchable } from '../ui';

const THUMB = { width: 92, height: 92 };
const FULL = { width: '100%', aspectRatio: 3 / 4 };

// What the resident asked for, in their words and photos.
export function JobDescription({ job: { description, photoUrls } }) {
  const { t } = useTranslation();
  const [{ index, isOpen }, setViewer] = useState({ index: 0 });
  const nameOf = (at) => t('common.photo.numbered', { number: at + 1 });
  return (
    <>
      <Text selectable>{description}</Text>
      {photoUrls.length > 0 && (
        <Row gap="sm" wrap>
          {photoUrls.map((url, at) => (
            <Touchable key={url} label={nameOf(at)} onPress={() => setViewer({ index: at, isOpen: true })}>
              <Photo url={url} thumb style={THUMB} />
            </Touchable>
          ))}
          <Sheet visible={isOpen} title={nameOf(index)} onClose={() => setViewer({ index })}>
            <Photo url={photoUrls[index]} label={nameOf(index)} fit="contain" style={FULL} />
          </Sheet>
        </Row>
      )}
    </>
  );
}
