import { type SummaryLine, summaryText } from '@/components/ui/sharing';
import { type Comparison, type Measure, MEASURE_UNITS, type Verdict } from '@/engine';
import type { Scenario } from '@/shared/entities/scenario';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';
import { MEASURE_LABELS } from './measureLabels';
import type { MeasureRow } from './SideBySide';

export interface WrittenVerdict {
  label: string;
  winner: string;
  lead?: string;
}

export interface WrittenComparison {
  /** The two most telling. */
  verdicts: WrittenVerdict[];
  /** What the scenarios have in common. */
  basis: { label: string; text: string }[];
  rows: MeasureRow[];
  bestLabel: string;
  notes: string[];
}

function notesOn(comparison: Comparison, t: Translate, format: Format): string[] {
  const { currency, rateDate, vat, ranksTotals, rows } = comparison;
  const notes = vat === 'added' ? [t('comparison.notes.vatAdded')] : [];
  if (currency === null) return [t('comparison.notes.notConverted'), ...notes];
  if (!ranksTotals) notes.push(t('comparison.notes.totalsNotRanked'));
  if (rows.some(({ measure }) => measure === 'price')) notes.push(t('comparison.notes.pricesDiffer'));
  if (rateDate) notes.push(t('comparison.notes.converted', { currency, date: format.date(rateDate) }));
  return notes;
}

/** Puts a comparison into the user's language, for the screen and for sharing. */
export function writeComparison(
  comparison: Comparison,
  scenarios: readonly Scenario[],
  t: Translate,
  format: Format,
): WrittenComparison {
  const { currency, vat, shared, rows, verdicts, best } = comparison;

  function write(measure: Measure, value: number | null = null, unit?: string | null): string {
    if (value === null) return '–';
    if (MEASURE_UNITS[measure] === 'months') return format.term(value);
    if (MEASURE_UNITS[measure] === 'percent') return format.percent(value, 2);
    return unit ? format.money(value, unit) : format.amount(value);
  }

  function writeVerdict({ measure, winners, lead }: Verdict): WrittenVerdict {
    const label = t(`comparison.verdicts.${measure}`);
    if (lead === 0) return { label, winner: t('comparison.tie') };
    const isRate = MEASURE_UNITS[measure] === 'percent';
    const gap = isRate
      ? t('comparison.points', { digits: format.number(lead, 2) })
      : write(measure, lead, currency);
    const winner = winners.map((place) => scenarios[place]?.name).join(', ');
    return { label, winner, lead: t(`comparison.lead.${best}`, { gap }) };
  }

  const basis = shared.map(({ measure, values }) => ({
    label: t(MEASURE_LABELS[measure]),
    text: write(measure, values[0], currency),
  }));
  const amounts = [currency, vat === 'excluded' && t('leasing.vat.excluded')].filter(Boolean).join(' · ');

  return {
    verdicts: verdicts.slice(0, 2).map(writeVerdict),
    basis: amounts ? [...basis, { label: t('comparison.amounts'), text: amounts }] : basis,
    rows: rows.map(({ measure, values }) => ({
      name: measure,
      label: t(MEASURE_LABELS[measure]),
      texts: values.map((value, place) =>
        write(measure, value, currency ? null : scenarios[place]?.currency),
      ),
      best: verdicts.find((verdict) => verdict.measure === measure)?.winners,
    })),
    bestLabel: t(`comparison.best.${best}`),
    notes: notesOn(comparison, t, format),
  };
}

export function comparisonText(
  title: string,
  { verdicts, basis, rows }: WrittenComparison,
  scenarios: readonly Scenario[],
  t: Translate,
): string {
  const columns = scenarios.map(({ name }, place): SummaryLine[] => [
    { label: t('form.name'), text: name },
    ...rows.map(({ label, texts }) => ({ label, text: texts[place] })),
  ]);
  const winners = verdicts.map(({ label, winner, lead }) => ({
    label,
    text: lead ? `${winner} (${lead})` : winner,
  }));
  return summaryText(title, winners, basis, ...columns);
}
