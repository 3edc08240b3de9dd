import { useTheme } from '../../styles/theme';
import { Circle, G, Path, Rect, Svg } from './shapes';

const GROUND = 120;
const HOUSES = [
  { x: -6, height: 78 },
  { x: 72, height: 100 },
  { x: 158, height: 116, isOurs: true },
  { x: 244, height: 92 },
  { x: 322, height: 72 },
];

function House({ x, height, isOurs, colors }) {
  const top = GROUND - height;
  const floors = Array.from({ length: Math.floor((height - 46) / 24) }, (_, floor) => top + 13 + floor * 24);
  return (
    <G transform={`translate(${x} 0)`} fill={colors.onHeader}>
      <Rect x={2} y={top} width={70} height={height} opacity={isOurs ? 0.2 : 0.1} />
      <Rect y={top - 4} width={74} height={4} rx={2} opacity={isOurs ? 0.45 : 0.22} />
      {floors.flatMap((y) =>
        [12, 31, 50].map((left) => (
          <Rect
            key={`${left}-${y}`}
            x={left}
            y={y}
            width={12}
            height={16}
            rx={2}
            opacity={isOurs && left !== 31 ? 0.75 : 0.2}
          />
        )),
      )}
      <Path
        d="M28 105V86a9 9 0 0 1 18 0v19z"
        fill={isOurs ? colors.highlight : colors.onHeader}
        opacity={isOurs ? 1 : 0.22}
      />
      <Path d="M24 105h26v5h4v5h4v5H16v-5h4v-5h4z" opacity={isOurs ? 0.95 : 0.25} />
    </G>
  );
}

// A row of stoops, ours with its door lit and its recycling out.
export function Street() {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={GROUND}
      viewBox={`0 0 390 ${GROUND}`}
      preserveAspectRatio="xMidYMax meet"
    >
      {HOUSES.map((house) => (
        <House key={house.x} {...house} colors={colors} />
      ))}
      {[70, 320].map((x) => (
        <G key={x} fill={colors.highlight} opacity={0.5}>
          <Circle cx={x} cy={84} r={15} />
          <Rect x={x - 1.5} y={99} width={3} height={21} />
        </G>
      ))}
      <Path d="M222 104h16l-2 16h-12zM220 99h20v3h-20z" fill={colors.highlight} />
    </Svg>
  );
}

export function Logo({ size = 36 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="6 4 36 36">
      <Path
        d="M10 37v-5h8v-5h8v-5h12v15z"
        fill={colors.onHeader}
        stroke={colors.onHeader}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M29 18c-1-7 3-11 10-11 1 7-3 11-10 11z" fill={colors.highlight} />
    </Svg>
  );
}
