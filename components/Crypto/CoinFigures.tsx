import type { ReactNode } from 'react';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ColorRole } from '@/shared/theme';

/** By the sign as written, so that a change which rounds to zero has no colour. */
const COLOR_OF_SIGN: Record<string, ColorRole> = { '+': 'positive', '−': 'danger' };

/** An amount over its signed change, at the right of a row. */
export function CoinFigures({ amount, change }: { amount: string; change: string }): ReactNode {
  return (
    <Stack gap="none" align="flex-end">
      <Text weight="semibold" tabular>
        {amount}
      </Text>
      <Text
        variant="label"
        weight="medium"
        align="right"
        tabular
        color={COLOR_OF_SIGN[change.charAt(0)] ?? 'textMuted'}
      >
        {change}
      </Text>
    </Stack>
  );
}
