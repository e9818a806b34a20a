import type { ResultCardProps } from '@/components/ui/ResultCard';
import type { Figure } from '@/components/ui/Stat';
import { type ExchangeRate, type Pair, PEG } from '@/engine';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';

/** What stays with a converted amount: the rate both ways, where it is from, and how far it can be trusted. */
export function rateFigures(
  { from, to }: Pair,
  quote: ExchangeRate,
  t: Translate,
  format: Format,
): Pick<ResultCardProps, 'asides' | 'details' | 'note'> {
  const notes = [
    quote.pegged && t('converter.pegged', { rate: format.number(PEG.perEuro) }),
    quote.approximate && t('converter.approximate'),
  ];
  return {
    asides: [
      {
        name: 'inverse',
        label: t('converter.rateFor', { currency: to }),
        text: `${format.rate(quote.inverse)} ${from}`,
      },
    ],
    details: [
      {
        name: 'rate',
        label: t('converter.rateFor', { currency: from }),
        text: `${format.rate(quote.rate)} ${to}`,
      },
      origin(quote, t, format),
    ],
    note: notes.filter(Boolean).join(' '),
  };
}

function origin({ source, date, calculated }: ExchangeRate, t: Translate, format: Format): Figure {
  if (source === 'fixed' || date === null) {
    return { name: 'source', label: t('converter.source'), text: t('converter.fixedRate') };
  }
  const bank = t(`converter.banks.${source}`);
  const label = t(calculated ? 'converter.calculatedOn' : 'converter.publishedOn', { bank });
  return { name: 'date', testID: 'rate-date', label, text: format.date(date) };
}
