import { Image } from 'expo-image';

export const RemoteImage = ({ source, label, fit, unsaved, style }) => (
  <Image
    source={source}
    accessibilityLabel={label}
    contentFit={fit}
    cachePolicy={unsaved ? 'memory' : 'disk'}
    recyclingKey={source.uri}
    style={style}
  />
);
