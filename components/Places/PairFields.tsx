import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlexStyle, View } from 'react-native';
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
  const fieldStyle: FlexStyle = { flexGrow: 1, flexBasis: fitsInOneRow ? 0 : '100%' };
  return (
    <Inline>
      <Inline grow wrap>
        <View style={fieldStyle}>
          <CurrencyField
            compact
            label={t('converter.from')}
            value={from}
            testID="select-from"
            onChange={(currency) => onChange({ from: currency, to: currency === to ? from : to })}
          />
        </View>
        {fitsInOneRow && swapButton}
        <View style={fieldStyle}>
          <CurrencyField
            compact
            label={t('converter.to')}
            value={to}
            testID="select-to"
            onChange={(currency) => onChange({ from: currency === from ? to : from, to: currency })}
          />
        </View>
      </Inline>
      {!fitsInOneRow && swapButton}
    </Inline>
  );
}
