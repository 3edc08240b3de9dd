import { boxAround } from '@greenstoop/core/distances.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import { radius, useTheme } from '../../styles/theme';
import { Pin } from './Pin';
import { useFrame } from './useFrame';

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

// Given as a prop, because `animateToRegion` crashes Android while the map has no size, as in a hidden tab.
function toRegion({ centre: { lat, lng }, reachKm }) {
  const { north, south } = boxAround({ lat, lng }, reachKm);
  return { latitude: lat, longitude: lng, latitudeDelta: north - south, longitudeDelta: north - south };
}

export function StreetMap({ markers, radiusKm, centre, onPick, label, height = 220 }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { frame, pick } = useFrame({ markers, radiusKm, centre, onPick });

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        accessibilityLabel={label ?? t('device.map.name')}
        style={styles.map}
        region={toRegion(frame)}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        onPress={
          onPick &&
          (({ nativeEvent: { coordinate } }) => pick({ lat: coordinate.latitude, lng: coordinate.longitude }))
        }
      >
        {radiusKm > 0 && markers[0] && (
          <Circle
            center={toCoordinate(markers[0])}
            radius={radiusKm * 1000}
            strokeColor={colors.primary}
            fillColor={`${colors.primary}1A`}
          />
        )}
        {markers.length > 1 && (
          <Polyline coordinates={markers.map(toCoordinate)} strokeColor={colors.primary} strokeWidth={2} />
        )}
        {markers.map((marker, index) => (
          <Marker
            key={index}
            zIndex={markers.length - index}
            coordinate={toCoordinate(marker)}
            title={marker.label}
            centerOffset={{ x: 0, y: -24 }}
          >
            <Pin icon={marker.icon} number={marker.number} color={marker.color} />
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.lg, overflow: 'hidden' },
  map: { flex: 1 },
});
