import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Stack } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { space, stroke, useContentWidth, useTextWidth } from '@/shared/theme';
import { styles } from './Chart.styles';
import { nearest, type Series, valueTicks, wholeTicks } from './geometry';
import { Legend } from './Legend';
import { type Extent, Plot, PLOT_INSET, xPosition, yPosition } from './Plot';

interface ChartProps {
  /** Series without points keep the chart's height, so that nothing jumps while a field is invalid. */
  series: readonly Series[];
  /** What a screen reader says for the picture. */
  summary: string;
  /** A point's place and value in the legend. */
  formatX: (x: number) => string;
  formatValue: (value: number) => string;
  /** Shorter forms for the axes. The x axis is marked at whole numbers. */
  formatXTick?: (x: number) => string;
  formatValueTick?: (value: number) => string;
  /** Amounts start at zero; exchange rates fit their range. */
  fit?: boolean;
}

/** Lines and bands under a legend with their values, as wide as a `Card`. Dragging across it reads a point. */
export function Chart(props: ChartProps): ReactNode {
  const {
    series,
    summary,
    formatX,
    formatValue,
    formatXTick = formatX,
    formatValueTick = formatValue,
    fit,
  } = props;
  const widthOf = useTextWidth();
  const fullWidth = useContentWidth() - 2 * (space.lg + stroke.edge);
  const [touched, setTouched] = useState<number>();

  const points = series.flatMap((line) => line.points);
  const xs = points.map(({ x }) => x);
  const ys = points.flatMap(({ y }) => y ?? []);
  const canDraw = ys.length > 0;
  const cursor = xs.find((x) => x === touched);

  const range = fit ? ys : [0, ...ys];
  const ticks = canDraw ? valueTicks(Math.min(...range), Math.max(...range)) : [];
  const axisWidth = Math.max(0, ...ticks.map((tick) => widthOf(formatValueTick(tick), 'caption'))) + space.sm;
  const [first, last] = [Math.min(...xs), Math.max(...xs)];
  const extent: Extent = {
    width: fullWidth - axisWidth,
    left: first === last ? first - 1 : first,
    right: last,
    bottom: Math.min(...ticks),
    top: Math.max(...ticks),
  };
  const labelWidth = canDraw ? widthOf(formatXTick(Math.floor(last)), 'caption') + space.lg : 0;
  const xTicks = canDraw
    ? wholeTicks(first, last, Math.max(1, Math.floor(extent.width / (1.3 * labelWidth))))
    : [];

  function read({ nativeEvent }: GestureResponderEvent): void {
    const share = (nativeEvent.locationX - PLOT_INSET) / (extent.width - 2 * PLOT_INSET);
    setTouched(nearest(xs, extent.left + share * (extent.right - extent.left)));
  }

  return (
    <Stack>
      <Legend series={series} cursor={cursor} formatX={formatX} formatValue={formatValue} />
      <View accessible role="img" aria-label={summary}>
        <View style={[styles.plot, { marginLeft: axisWidth }]}>
          {canDraw && <Plot series={series} extent={extent} ticks={ticks} cursor={cursor} />}
          <View
            testID="chart"
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => canDraw}
            onResponderGrant={read}
            onResponderMove={read}
          />
        </View>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.valueLabel, { width: axisWidth, top: yPosition(extent, tick) }]}>
            <Caption align="right">{formatValueTick(tick)}</Caption>
          </View>
        ))}
        <View>
          {/* A blank line gives the axis the height of its text. */}
          <Caption>{'\u00a0'}</Caption>
          {xTicks.map((tick) => {
            const left = Math.min(
              axisWidth + xPosition(extent, tick) - labelWidth / 2,
              fullWidth + space.sm - labelWidth,
            );
            return (
              <Caption key={tick} align="center" style={[styles.xLabel, { left, width: labelWidth }]}>
                {formatXTick(tick)}
              </Caption>
            );
          })}
        </View>
      </View>
    </Stack>
  );
}
