import { useMemo } from 'react';
import { photoSource } from '../../services/api/photos';
import { fonts } from '../../styles/fonts';
import { radius, styleByChoices, useTheme } from '../../styles/theme';
import { Disc } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const AVATAR_TONES = ['brand', 'info', 'lime', 'warning'];

// `url` is a photo's URL or id from our server. Without a `label` it is decorative. `style` gives its size.
// An `unsaved` one is kept off the device's disk.
export function Photo({ url, label = '', thumb, unsaved, fit = 'cover', style }) {
  const backgroundColor = useTheme().colors.sunken;
  const source = useMemo(() => photoSource(url, thumb), [url, thumb]);
  return (
    <RemoteImage
      source={source}
      label={label}
      fit={fit}
      unsaved={unsaved}
      style={[{ borderRadius: radius.md, backgroundColor }, style]}
    />
  );
}

const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([first]) => first)
    // Keeps two Arabic initials from joining into a word.
    .join('\u200c')
    .toUpperCase();

const roundPhoto = styleByChoices((size) => ({ width: size, height: size, borderRadius: size / 2 }));
const initialsStyle = styleByChoices((size) => ({
  fontFamily: fonts.bold,
  fontSize: size * 0.36,
  lineHeight: size * 0.56,
}));

export function Avatar({ name, url, size = 44 }) {
  if (url) return <Photo url={url} thumb style={roundPhoto(size)} />;

  const shown = name ?? '';
  const tone =
    AVATAR_TONES[[...shown].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % AVATAR_TONES.length];
  return (
    <Disc aria-hidden tone={tone} size={size}>
      <Text color={tone} allowFontScaling={false} style={initialsStyle(size)}>
        {initialsOf(shown)}
      </Text>
    </Disc>
  );
}
