import type { ComponentProps } from 'react';
import type { BreakdownRow } from '@/components/ui/Breakdown';
import {
  type Payslip,
  type PayslipLine,
  type PayslipLineId,
  type PayslipNote,
  type PayslipStep,
  type SalaryCountry,
  salaryRules,
} from '@/engine';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';
import { withSign } from '@/shared/i18n/numberFormats';

type Row = ComponentProps<typeof BreakdownRow>;

export const PAY_COLORS = { net: 'chart1', contributions: 'chart3', tax: 'chart2' } as const;

const joined = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** A payslip from top to bottom: each line under its local name, with its translation and rate. */
export function payslipRows(country: SalaryCountry, payslip: Payslip, t: Translate, format: Format): Row[] {
  const { lines: localNames, language, currency } = salaryRules[country];
  const money = (amount: number): string => format.money(amount, currency);

  function named(id: PayslipLineId, more?: string): Pick<Row, 'name' | 'label' | 'detail'> {
    const translation = t(`salary.lines.${id}`);
    const label = localNames[id] ?? translation;
    const isForeign = !format.locale.startsWith(language) && translation !== label;
    return { name: id, label, detail: joined(isForeign && translation, more) };
  }

  function rateOf({ ratePct, toRatePct, base }: Omit<PayslipStep, 'amount'>): string | undefined {
    if (ratePct === undefined) return undefined;
    const rate = toRatePct
      ? `${format.number(ratePct)}–${format.percent(toRatePct)}`
      : format.percent(ratePct);
    return base === undefined ? rate : t('salary.rateOf', { rate, base: money(base) });
  }

  function noteRow(note: PayslipNote): Row {
    const text = 'count' in note ? format.number(note.count) : money(note.amount);
    return { ...named(note.id, note.code), kind: 'part', text };
  }

  function stepRow(step: PayslipStep): Row {
    const bracket = step.name ? { label: step.name, detail: rateOf(step) } : { label: rateOf(step) ?? '' };
    return { ...(step.id ? named(step.id) : bracket), kind: 'part', text: money(step.amount) };
  }

  function lineRows({ id, amount, ratePct, base, notes, steps }: PayslipLine, dot: Row['dot']): Row[] {
    const rate = rateOf({ ratePct, base: base === payslip.gross ? undefined : base });
    return [
      { ...named(id, rate), dot, text: withSign(-amount, money(-amount)) },
      ...notes.map(noteRow),
      ...steps.map(stepRow),
    ];
  }

  /** Shown only where the country's payslips print it. */
  function subtotal(id: PayslipLineId, amount: number): Row[] {
    return id in localNames ? [{ ...named(id), kind: 'total', text: money(amount) }] : [];
  }

  return [
    { ...named('gross'), text: money(payslip.gross) },
    ...payslip.grossNotes.map(noteRow),
    ...payslip.contributionLines.flatMap((line) => lineRows(line, PAY_COLORS.contributions)),
    ...subtotal('totalContributions', payslip.contributions),
    ...subtotal('netBeforeTax', payslip.netBeforeTax),
    ...payslip.taxLines.flatMap((line) => lineRows(line, PAY_COLORS.tax)),
    ...subtotal('totalDeductions', payslip.deductions),
    { ...named('net'), kind: 'total', dot: PAY_COLORS.net, text: money(payslip.net) },
  ];
}
