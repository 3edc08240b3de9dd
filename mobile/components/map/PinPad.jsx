import { movePin, pinOffset } from '@greenstoop/core/distances.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useFormat } from '../../context/AppContext';
import { radius, space, themedStyles, useTheme } from '../../styles/theme';
import { IconButton } from '../ui/Button';
import { Directed } from '../ui/Directed';
import { Column } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Pin, pinSizeOf } from './Pin';
import { useFrame } from './useFrame';

const RING_STEPS_KM = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000];
const GRID = 28;

function gridPath(width, height) {
  const lines = (length, draw) =>
    Array.from({ length: Math.ceil(length / GRID) }, (_, at) => draw((at + 0.5) * GRID));
  return [...lines(width, (x) => `M${x} 0V${height}`), ...lines(height, (y) => `M0 ${y}H${width}`)].join('');
}

// A map without streets, so without a tile service: pins joined in their order, with distance rings around
// the first. North is up.
export function PinPad({ markers, radiusKm, centre, onPick, label, height = 220 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const styles = useStyles();
  const surface = useRef(null);
  const [width, setWidth] = useState(0);
  const { frame, pick, zoom } = useFrame({ markers, radiusKm, centre, onPick });

  const pointsPerKm = height / 2 / frame.reachKm;
  // A pin stands above its place, so the northern one of several needs headroom.
  const middleY = (height + (markers.length > 1 ? pinSizeOf(markers[1]).height : 0)) / 2;
  const ringKm = RING_STEPS_KM.find((km) => km * pointsPerKm > 36) ?? RING_STEPS_KM.at(-1);
  const place = (pin) => {
    const { northKm, eastKm } = pinOffset(frame.centre, pin);
    return { x: width / 2 + eastKm * pointsPerKm, y: middleY - northKm * pointsPerKm };
  };
  const spots = markers.map(place);
  const hub = spots[0] ?? place(frame.centre);

  function tap({ nativeEvent: { pageX, pageY } }) {
    surface.current.measureInWindow((left, top) => {
      // A key press has no position, and means the middle.
      const [x, y] = pageX ? [pageX - left - width / 2, pageY - top - middleY] : [0, 0];
      pick(movePin(frame.centre, { northKm: -y / pointsPerKm, eastKm: x / pointsPerKm }));
    });
  }

  const Surface = onPick ? Pressable : View;
  const name = label ?? [t('device.map.name'), ...markers.flatMap((marker) => marker.label ?? [])].join(', ');

  return (
    <Directed
      ltr
      style={[styles.pad, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Surface
        ref={surface}
        accessible
        role={onPick ? 'button' : 'img'}
        aria-label={name}
        style={StyleSheet.absoluteFill}
        {...(onPick && { onPress: tap })}
      >
        <Svg width={width} height={height}>
          <Path d={gridPath(width, height)} stroke={colors.primary} strokeOpacity={0.07} />
          {[1, 2, 3, 4, 5, 6].map((ring) => (
            <Circle
              key={ring}
              cx={hub.x}
              cy={hub.y}
              r={ring * ringKm * pointsPerKm}
              fill={colors.primary}
              fillOpacity={ring < 3 ? 0.04 : 0}
              stroke={colors.primary}
              strokeOpacity={0.22}
            />
          ))}
          {radiusKm > 0 && spots[0] && (
            <Circle
              cx={hub.x}
              cy={hub.y}
              r={radiusKm * pointsPerKm}
              fill={colors.primary}
              fillOpacity={0.1}
              stroke={colors.primary}
              strokeWidth={2}
            />
          )}
          {spots.slice(1).map(({ x, y }, before) => (
            <Line
              key={before}
              x1={spots[before].x}
              y1={spots[before].y}
              x2={x}
              y2={y}
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeDasharray="1 7"
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </Surface>
      <Pill
        icon="navigation"
        text={t('device.map.north')}
        allowFontScaling={false}
        style={[styles.legend, styles.north]}
      />
      <Pill
        text={t('device.map.rings', { distance: format.distance(ringKm) })}
        maxFontSizeMultiplier={1.2}
        style={[styles.legend, styles.scale]}
      />
      {spots.map(({ x, y }, index) => (
        <Pin
          key={index}
          icon={markers[index].icon}
          number={markers[index].number}
          color={markers[index].color}
          style={[
            styles.pin,
            {
              left: x - pinSizeOf(markers[index]).width / 2,
              top: y - pinSizeOf(markers[index]).height,
              zIndex: spots.length - index,
            },
          ]}
        />
      ))}
      {onPick && (
        <Column gap="sm" style={styles.zoom}>
          <IconButton
            icon="plus"
            variant="outline"
            repeatable
            label={t('device.map.zoomIn')}
            onPress={() => zoom(2.5)}
          />
          <IconButton
            icon="minus"
            variant="outline"
            repeatable
            label={t('device.map.zoomOut')}
            onPress={() => zoom(1 / 2.5)}
          />
        </Column>
      )}
    </Directed>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  pad: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: tones.brand.tint,
  },
  pin: { position: 'absolute' },
  legend: { position: 'absolute', left: space.sm, backgroundColor: colors.card, pointerEvents: 'none' },
  north: { top: space.sm },
  scale: { bottom: space.sm },
  zoom: { position: 'absolute', zIndex: 2, right: space.sm, bottom: space.sm },
}));
