import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, Photo, Row, Touchable } from '../ui';
import { FoldedText } from '../ui/FoldedText';
import { TaskList } from './TaskList';

const THUMB = { width: 92, height: 92 };
const FULL = { width: '100%', aspectRatio: 1 };

// What the resident asked for, in their words and photos. A photo opens in place, since this may be in a sheet.
// `leftOut` marks the tasks that a quote does not cover.
export function JobDescription({ job: { description, tasks, needsMaterials, photoUrls }, leftOut }) {
  const { t } = useTranslation();
  const [openUrl, setOpenUrl] = useState(null);
  const nameOf = (at) => t('common.photo.numbered', { number: at + 1 });
  return (
    <>
      <FoldedText>{description}</FoldedText>
      <TaskList tasks={tasks} leftOut={leftOut} />
      {needsMaterials && <Fact icon="package-variant-closed" text={t('terms.needsMaterials')} />}
      {photoUrls.length > 0 && (
        <Row gap="sm" wrap>
          {photoUrls.map((url, at) => (
            <Touchable
              key={url}
              label={nameOf(at)}
              aria-expanded={url === openUrl}
              onPress={() => setOpenUrl(url === openUrl ? null : url)}
            >
              <Photo url={url} thumb style={THUMB} />
            </Touchable>
          ))}
        </Row>
      )}
      {openUrl && (
        <Photo
          key={openUrl}
          url={openUrl}
          label={nameOf(photoUrls.indexOf(openUrl))}
          fit="contain"
          style={FULL}
        />
      )}
    </>
  );
}
