import { Image } from 'expo-image';

export const RemoteImage = ({ source, label, fit, style }) => (
  <Image
    source={source}
    accessibilityLabel={label}
    contentFit={fit}
    recyclingKey={source.uri}
    style={style}
  />
);
