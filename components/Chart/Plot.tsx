import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { opacity, size, space, stroke, useColors } from '@/shared/theme';
import { DASHES, pointAt, type Series, thinned } from './geometry';

/** Room around the plot for its dots and the upper half of a label. */
export const PLOT_INSET = space.sm;

export interface Extent {
  width: number;
  left: number;
  right: number;
  bottom: number;
  top: number;
}

export function xPosition({ width, left, right }: Extent, x: number): number {
  return PLOT_INSET + ((x - left) / (right - left)) * (width - 2 * PLOT_INSET);
}

export function yPosition({ top, bottom }: Extent, y: number): number {
  return PLOT_INSET + ((top - y) / (top - bottom)) * (size.chart - 2 * PLOT_INSET);
}

/** Apart from the cursor, so that dragging does not lay the lines out again. */
const Curve = memo(function Curve({
  series,
  width,
  left,
  right,
  bottom,
  top,
}: Extent & { series: Series }): ReactNode {
  const color = useColors()[series.color];
  const floor = Math.min(Math.max(0, bottom), top);
  return (
    <VictoryArea
      standalone={false}
      groupComponent={<G />}
      width={width}
      height={size.chart}
      padding={PLOT_INSET}
      domain={{ x: [left, right], y: [bottom, top] }}
      data={thinned(series.points).map((point) => ({ y0: floor, ...point }))}
      style={{
        data: {
          stroke: color,
          strokeWidth: stroke.line,
          strokeLinejoin: 'round',
          strokeDasharray: series.dash && DASHES[series.dash],
          fill: color,
          fillOpacity: series.filled ? opacity.fill : 0,
        },
      }}
    />
  );
});

interface PlotProps {
  series: readonly Series[];
  extent: Extent;
  ticks: readonly number[];
  cursor: number | undefined;
}

export function Plot({ series, extent, ticks, cursor }: PlotProps): ReactNode {
  const colors = useColors();
  return (
    <Svg width={extent.width} height={size.chart}>
      {ticks.map((tick) => (
        <Line
          key={tick}
          x1={0}
          x2={extent.width}
          y1={yPosition(extent, tick)}
          y2={yPosition(extent, tick)}
          stroke={colors.hairline}
        />
      ))}
      {series.map((line) => line.points.length > 1 && <Curve key={line.label} series={line} {...extent} />)}
      {cursor !== undefined && (
        <Line
          x1={xPosition(extent, cursor)}
          x2={xPosition(extent, cursor)}
          y1={0}
          y2={size.chart}
          stroke={colors.outline}
        />
      )}
      {series.map((line) => {
        const point = pointAt(line, cursor);
        return (
          point && (
            <Circle
              key={line.label}
              cx={xPosition(extent, point.x)}
              cy={yPosition(extent, point.y ?? 0)}
              r={size.dot / 2 + stroke.edge}
              fill={colors[line.color]}
              stroke={colors.surface}
              strokeWidth={stroke.line}
            />
          )
        );
      })}
    </Svg>
  );
}
