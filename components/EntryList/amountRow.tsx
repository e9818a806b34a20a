import { Stack } from '@/components/ui/Layout';
import type { RowProps } from '@/components/ui/Row';
import { Caption, Text } from '@/components/ui/Text';

interface AmountRow extends Pick<RowProps, 'title' | 'subtitle'> {
  amount: string | undefined;
  /** A small line under the amount. */
  note?: string;
}

/** The row of an entry with an amount at its right. */
export function amountRow({ title, subtitle, amount, note }: AmountRow): RowProps {
  return {
    title,
    subtitle,
    label: [title, subtitle, amount, note].filter(Boolean).join(', '),
    aside: amount !== undefined && (
      <Stack gap="none" align="flex-end">
        <Text weight="semibold" tabular>
          {amount}
        </Text>
        <Caption>{note}</Caption>
      </Stack>
    ),
  };
}
