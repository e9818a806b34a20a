import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Option } from '@/components/ui/option';
import { Picker } from '@/components/ui/Picker';
import { SelectBox } from '@/components/ui/SelectBox';
import { createNameSearch } from '@/shared/services/places/nameSearch';
import type { MarketView } from './useMarket';

interface CoinFieldProps extends Pick<MarketView, 'quotes'> {
  value: string;
  onChange: (coinId: string) => void;
}

/** Searches the saved list by name and symbol. Asking the publisher would reveal the coin. */
function coinSearch(quotes: MarketView['quotes']): (query: string) => Option[] {
  const coins = [...quotes.values()].map(({ coinId, name }) => ({ code: coinId, name }));
  const find = createNameSearch(coins, (coinId) => [quotes.get(coinId)?.symbol ?? coinId]);
  return (query) =>
    (query.trim() ? find(query.trim()) : [...quotes.keys()])
      .flatMap((coinId) => quotes.get(coinId) ?? [])
      .map(({ coinId, name, symbol }) => ({ value: coinId, label: name, detail: symbol }));
}

export function CoinField({ quotes, value, onChange }: CoinFieldProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const search = useMemo(() => coinSearch(quotes), [quotes]);
  return (
    <View>
      <SelectBox
        label={t('crypto.coin')}
        text={quotes.get(value)?.name ?? value}
        testID="select-coin"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker
          title={t('crypto.chooseCoin')}
          searchLabel={t('crypto.searchCoins')}
          searchTestID="coin-search"
          search={search}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
