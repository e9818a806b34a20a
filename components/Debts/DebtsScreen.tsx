import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlace } from '@/components/Calculator/usePlace';
import { amountRow } from '@/components/EntryList/amountRow';
import { EntryListScreen } from '@/components/EntryList/EntryListScreen';
import { useEntryEditor } from '@/components/EntryList/useEntryEditor';
import { NoRateNotice } from '@/components/Feed/NoRateNotice';
import { RateDateNote } from '@/components/Feed/RateDateNote';
import { Skeleton } from '@/components/Feed/Skeleton';
import { NumberInput } from '@/components/Form/NumberInput';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RowProps } from '@/components/ui/Row';
import { debtsOwed, isFailure } from '@/engine';
import { TOOLS } from '@/shared/config/tools';
import type { Debt } from '@/shared/entities/debt';
import { useFormat } from '@/shared/i18n/useFormat';
import { useRates } from '@/shared/services/rates/useRates';
import { DebtFreeResult } from './DebtFreeResult';
import { DebtSheet } from './DebtSheet';
import { PlanComparison } from './PlanComparison';
import { usePlanner } from './usePlanner';

export function DebtsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = usePlace();
  const rates = useRates();
  const editor = useEntryEditor('debts');
  const { entries: debts } = editor;
  const { tables } = rates;
  const owed = useMemo(() => debtsOwed({ debts, currency, tables }), [debts, currency, tables]);
  const planner = usePlanner(owed, currency);
  const unrated = isFailure(owed) ? [] : owed.unrated;
  const awaitsRates = rates.loading && unrated.length > 0;

  function result(): ReactNode {
    if (debts.length === 0)
      return (
        <EmptyState
          icon={TOOLS.debts.icon}
          title={t('debts.empty.title')}
          message={t('debts.empty.message')}
        />
      );
    if (awaitsRates) return <Skeleton />;
    return (
      <>
        <DebtFreeResult planner={planner} owed={isFailure(owed) ? null : owed} />
        <RateDateNote entries={debts} currency={currency} tables={tables} />
        <NoRateNotice entries={unrated} currency={currency} rates={rates} />
      </>
    );
  }

  function row(debt: Debt): RowProps {
    const minPayment = format.money(debt.minPayment, debt.currency);
    return amountRow({
      title: debt.name,
      subtitle: t('debts.terms', { apr: format.percent(debt.apr), minPayment }),
      amount: format.money(debt.balance, debt.currency),
      note: unrated.includes(debt) ? t('netWorth.noRate') : undefined,
    });
  }

  return (
    <EntryListScreen
      title={t('tools.names.debts')}
      editor={editor}
      above={
        <>
          {result()}
          <NumberInput form={planner} name="budget" label={t('debts.budget')} hint={t('debts.budgetHint')} />
          {!awaitsRates && <PlanComparison planner={planner} />}
        </>
      }
      sections={[{ title: t('debts.list'), items: debts }]}
      row={row}
      addLabel={t('debts.add')}
      sheet={<DebtSheet editor={editor} currency={currency} />}
      disclaimer
    />
  );
}
