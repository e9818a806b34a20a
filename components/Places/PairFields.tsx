import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import type { Pair } from '@/engine';
import { haptics } from '@/shared/services/haptics';
import { useContentWidth, useTextScale } from '@/shared/theme';
import { CurrencyField } from './CurrencyField';

/** Minimum width, in points at text scale 1, of a row with both fields and the swap button. */
const MIN_ROW_WIDTH = 320;

/** Currency fields for `from` and `to`. Selecting the other field's currency swaps the two values. */
export function PairFields({ from, to, onChange }: Pair & { onChange: (pair: Pair) => void }): ReactNode {
  const { t } = useTranslation();
  const fitsInOneRow = useContentWidth() >= MIN_ROW_WIDTH * useTextScale();

  function swapCurrencies(): void {
    haptics.select();
    onChange({ from: to, to: from });
  }

  function renderField(side: keyof Pair): ReactNode {
    const pair = { from, to };
    const otherCurrency = side === 'from' ? to : from;
    return (
      <View style={{ flexGrow: 1, flexBasis: fitsInOneRow ? 0 : '100%' }}>
        <CurrencyField
          compact
          label={t(`converter.${side}`)}
          value={pair[side]}
          testID={`select-${side}`}
          onChange={(currency) =>
            onChange(currency === otherCurrency ? { from: to, to: from } : { ...pair, [side]: currency })
          }
        />
      </View>
    );
  }

  const swapButton = (
    <IconButton
      icon={fitsInOneRow ? ArrowLeftRight : ArrowUpDown}
      tone="action"
      label={t('converter.swap')}
      testID="swap"
      onPress={swapCurrencies}
    />
  );
  // Both layouts keep the fields at the same tree position, so a rotation does not unmount an open picker.
  return (
    <Inline>
      <Inline grow wrap>
        {renderField('from')}
        {fitsInOneRow && swapButton}
        {renderField('to')}
      </Inline>
      {!fitsInOneRow && swapButton}
    </Inline>
  );
}
