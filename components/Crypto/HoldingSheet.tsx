import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntrySheet } from '@/components/EntryList/EntrySheet';
import type { EntryEditor } from '@/components/EntryList/useEntryEditor';
import { field } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { defineForm, useForm, useValue } from '@/components/Form/useForm';
import { CurrencyField } from '@/components/Places/CurrencyField';
import { Stack } from '@/components/ui/Layout';
import { currencySymbol } from '@/shared/i18n/numberFormats';
import { CoinField } from './CoinField';
import type { MarketProps } from './useMarket';

const holdingForm = defineForm({
  fields: {
    coinId: field.text(),
    quantity: field.quantity({ positive: true }),
    buyPrice: field.rate(),
    buyCurrency: field.currency(),
  },
  compute: (holding) => holding,
});

export function HoldingSheet({
  market,
  editor,
}: MarketProps & { editor: EntryEditor<'holdings'> }): ReactNode {
  const { t } = useTranslation();
  // Fixed on opening, so that rates which arrive later cannot relabel a typed price.
  const [defaults] = useState(
    editor.entry ?? { coinId: market.feed.data?.listed[0]?.coinId, buyCurrency: market.currency },
  );
  const form = useForm(holdingForm, { defaults });
  const coinId = useValue(form, 'coinId') ?? '';
  const buyCurrency = useValue(form, 'buyCurrency') ?? market.currency;

  return (
    <EntrySheet
      editor={editor}
      form={form}
      title={t(editor.entry ? 'crypto.edit' : 'crypto.add')}
      toEntry={(holding) => holding}
    >
      <Stack>
        <CoinField
          quotes={market.quotes}
          value={coinId}
          onChange={(picked) => form.set({ coinId: picked })}
        />
        <NumberInput
          form={form}
          name="quantity"
          label={t('crypto.quantity')}
          unit={market.quotes.get(coinId)?.symbol}
        />
        <NumberInput
          form={form}
          name="buyPrice"
          label={t('crypto.buyPrice')}
          unit={currencySymbol(buyCurrency)}
        />
        <CurrencyField
          label={t('crypto.buyCurrency')}
          value={buyCurrency}
          onChange={(picked) => form.set({ buyCurrency: picked })}
        />
      </Stack>
    </EntrySheet>
  );
}
