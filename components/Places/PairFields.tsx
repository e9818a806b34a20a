import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Layout';
import type { Pair } from '@/engine';
import { haptics } from '@/shared/services/haptics';
import { useContentWidth, useTextScale } from '@/shared/theme';
import { CurrencyField } from './CurrencyField';

/** What two currency codes with their flags and the button need, at the usual text size. */
const LINE_WIDTH = 320;

/** From, swap and To. Picking the currency of the other side swaps the two. */
export function PairFields({ from, to, onChange }: Pair & { onChange: (pair: Pair) => void }): ReactNode {
  const { t } = useTranslation();
  const fitsOneLine = useContentWidth() >= LINE_WIDTH * useTextScale();

  function swap(): void {
    haptics.select();
    onChange({ from: to, to: from });
  }

  const fromField = (
    <CurrencyField
      compact
      label={t('converter.from')}
      value={from}
      testID="select-from"
      onChange={(picked) => onChange({ from: picked, to: picked === to ? from : to })}
    />
  );
  const toField = (
    <CurrencyField
      compact
      label={t('converter.to')}
      value={to}
      testID="select-to"
      onChange={(picked) => onChange({ from: picked === from ? to : from, to: picked })}
    />
  );
  return (
    <Inline>
      <Stack grow>
        {fromField}
        {!fitsOneLine && toField}
      </Stack>
      <IconButton
        icon={fitsOneLine ? ArrowLeftRight : ArrowUpDown}
        tone="action"
        label={t('converter.swap')}
        testID="swap"
        onPress={swap}
      />
      {fitsOneLine && <Stack grow>{toField}</Stack>}
    </Inline>
  );
}
