import { useState } from 'react';
import { BarChart } from 'react-native-chart-kit';
import { useFormat } from '../../context/AppContext';
import { useIsRtl } from '../../hooks/useIsRtl';
import { fonts } from '../../styles/fonts';
import { useTheme } from '../../styles/theme';
import { Directed } from '../ui';

// The library's bars are this wide at a barPercentage of 1, and start half a bar into their column.
const BAR_WIDTH = 32;
// It pads both its drawing and the view around it, so the margin takes one of the two back.
const PADDING = { paddingTop: 20, marginTop: -20, paddingRight: 0 };

export default function MonthlyChart({ months, height }) {
  const format = useFormat();
  const { colors } = useTheme();
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(0);
  const labels = months.map(({ month }) => format.month(month));
  const values = months.map(({ co2Kg }) => co2Kg);

  const chartConfig = {
    color: () => colors.primary,
    labelColor: () => colors.muted,
    backgroundGradientFrom: colors.card,
    backgroundGradientTo: colors.card,
    fillShadowGradientFromOpacity: 1,
    fillShadowGradientToOpacity: 0.75,
    barPercentage: width / months.length / 2 / BAR_WIDTH,
    barRadius: 6,
    formatTopBarValue: (co2Kg) => format.number(co2Kg, co2Kg < 100 ? 1 : 0),
    // Arabic has no short names for months.
    propsForLabels: { fontFamily: fonts.regular, fontSize: isRtl ? 10 : 12 },
    propsForTopLabels: { fontFamily: fonts.medium, fill: colors.text, dy: -4 },
  };

  return (
    <Directed
      ltr
      accessible
      role="img"
      aria-label={labels.map((label, index) => `${label}: ${format.kg(values[index], 1)}`).join(', ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <BarChart
          data={{ labels, datasets: [{ data: values }] }}
          width={width}
          height={height}
          chartConfig={chartConfig}
          style={PADDING}
          fromZero
          showValuesOnTopOfBars
          showBarTops={false}
          withInnerLines={false}
          withHorizontalLabels={false}
        />
      )}
    </Directed>
  );
}
