import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorRole, space, useColors, useLabelRoom } from '@/shared/theme';
import { useStyles } from './Breakdown.styles';
import { Caption, Text } from './Text';

/** Ties a row or a legend to its part of a bar or chart. */
function Dot({ color }: { color: ColorRole }): ReactNode {
  return <View style={[useStyles().dot, { backgroundColor: useColors()[color] }]} />;
}

/** A bar of shares. The rows under it give the same figures as text. */
export function ShareBar({
  label,
  parts,
}: {
  label: string;
  parts: readonly { value: number; color: ColorRole }[];
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const shown = parts.filter((part) => part.value > 0);
  const largest = Math.max(...shown.map((part) => part.value));
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {shown.map(({ value, color }) => (
        <View key={color} style={{ flex: value / largest, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

const LOOKS = {
  line: { label: {}, amount: { weight: 'semibold' } },
  part: { label: { variant: 'label', color: 'textMuted' }, amount: { variant: 'label', color: 'textMuted' } },
  total: { label: { weight: 'semibold' }, amount: { weight: 'semibold' } },
} as const;

interface BreakdownRowProps {
  label: string;
  /** A caption under the label, such as a translation or a rate. */
  detail?: string;
  text: string;
  /** A `part` is indented and muted; a `total` stands under a rule. */
  kind?: keyof typeof LOOKS;
  dot?: ColorRole;
  /** Gives the test id `result-<name>`. */
  name?: string;
}

/** A label at the left and its amount at the right. */
export const BreakdownRow = memo(function BreakdownRow(props: BreakdownRowProps): ReactNode {
  const { label, detail, text, kind = 'line', dot, name } = props;
  const styles = useStyles();
  return (
    <View accessible style={[styles.line, styles[kind]]}>
      <View style={[styles.labels, useLabelRoom(label, 'body', space.xxl, detail)]}>
        {dot && <Dot color={dot} />}
        <View style={styles.label}>
          <Text {...LOOKS[kind].label}>{label}</Text>
          <Caption>{detail}</Caption>
        </View>
      </View>
      <Text tabular align="right" testID={name && `result-${name}`} {...LOOKS[kind].amount}>
        {text}
      </Text>
    </View>
  );
});
