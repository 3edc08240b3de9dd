import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';

// A browser sends no token with an image, so it is fetched first. One that failed is tried again once online.
export function RemoteImage({ source, label, fit, unsaved, style }) {
  const isOnline = useOnline();
  const [loaded, setLoaded] = useState(null);
  const isLoaded = loaded?.uri === source.uri;

  useEffect(() => {
    if (isLoaded) return;
    const leaving = new AbortController();
    fetch(source.uri, {
      headers: source.headers,
      signal: leaving.signal,
      cache: unsaved ? 'no-store' : 'default',
    })
      .then(async (response) => {
        if (response.ok) setLoaded({ uri: source.uri, url: URL.createObjectURL(await response.blob()) });
      })
      .catch(() => {});
    return () => leaving.abort();
  }, [source, unsaved, isLoaded, isOnline]);

  useEffect(() => () => loaded && URL.revokeObjectURL(loaded.url), [loaded]);

  return (
    <View style={[style, { overflow: 'hidden' }]}>
      {isLoaded && <img src={loaded.url} alt={label} style={{ ...FILL, objectFit: fit }} />}
    </View>
  );
}

const FILL = { position: 'absolute', width: '100%', height: '100%' };
