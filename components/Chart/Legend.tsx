import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Columns, Inline } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { size, stroke, useColors } from '@/shared/theme';
import { styles } from './Chart.styles';
import { DASHES, pointAt, type Series } from './geometry';

interface LegendProps {
  series: readonly Series[];
  cursor: number | undefined;
  formatX: (x: number) => string;
  formatValue: (value: number) => string;
}

/** The chart's figures as text: each series' value under the finger, or else its latest. */
export function Legend({ series, cursor, formatX, formatValue }: LegendProps): ReactNode {
  const colors = useColors();
  return (
    <Columns minWidth="content">
      {series.map((line) => {
        const point = pointAt(line, cursor);
        const x = cursor ?? point?.x;
        return (
          <View key={line.label} accessible testID="legend">
            <Inline gap="xs">
              <Svg width={size.inlineIcon} height={stroke.line}>
                <Line
                  x2={size.inlineIcon}
                  stroke={colors[line.color]}
                  strokeWidth={2 * stroke.line}
                  strokeDasharray={line.dash && DASHES[line.dash]}
                />
              </Svg>
              <Caption>{line.label}</Caption>
            </Inline>
            <Inline align="baseline" wrap style={styles.reading}>
              <Text weight="semibold">{point ? formatValue((point.y ?? 0) - (point.y0 ?? 0)) : '–'}</Text>
              <Caption>{x === undefined ? '–' : formatX(x)}</Caption>
            </Inline>
          </View>
        );
      })}
    </Columns>
  );
}
