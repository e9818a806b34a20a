import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { amountRow } from '@/components/EntryList/amountRow';
import { EntryListScreen } from '@/components/EntryList/EntryListScreen';
import { useEntryEditor } from '@/components/EntryList/useEntryEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RowProps } from '@/components/ui/Row';
import { isFailure, netWorth, type RateTables, signedValue, takeSnapshot, worthOf } from '@/engine';
import { TOOLS } from '@/shared/config/tools';
import type { NetWorthItem } from '@/shared/entities/netWorth';
import type { PersonalData } from '@/shared/entities/personalData';
import { useFormat } from '@/shared/i18n/useFormat';
import { today } from '@/shared/services/clock';
import { useRates } from '@/shared/services/rates/useRates';
import { useSettings } from '@/shared/stores/settings';
import { HistoryChart } from './HistoryChart';
import { ItemSheet } from './ItemSheet';
import { NetWorthTotal } from './NetWorthTotal';

function withSnapshot(data: PersonalData, tables: RateTables): PersonalData {
  const { netWorthItems: items, netWorthSnapshots: snapshots, settings } = data;
  const taken = takeSnapshot({ items, snapshots, currency: settings.currency, tables, date: today() });
  return isFailure(taken) ? data : { ...data, netWorthSnapshots: taken.snapshots };
}

export function NetWorthScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useSettings();
  const rates = useRates();
  const { tables } = rates;
  const editor = useEntryEditor('netWorthItems', (data) => withSnapshot(data, tables));
  const { entries: items } = editor;
  const outcome = useMemo(() => netWorth({ items, currency, tables }), [items, currency, tables]);
  const worth = isFailure(outcome) ? null : outcome;

  function row(item: NetWorthItem): RowProps {
    const own = { title: item.name, amount: format.money(signedValue(item), item.currency) };
    if (item.currency === currency || !worth) return amountRow(own);
    const converted = worthOf({ currency, tables }, item);
    return amountRow({
      ...own,
      note: converted === null ? t('netWorth.noRate') : format.money(converted, currency),
    });
  }

  return (
    <EntryListScreen
      title={t('tools.names.netWorth')}
      editor={editor}
      above={
        items.length > 0 && (
          <>
            <NetWorthTotal worth={worth} items={items} currency={currency} rates={rates} />
            <HistoryChart currency={currency} rates={rates} />
          </>
        )
      }
      sections={worth?.categories.map((group) => ({
        title: t(`netWorth.categories.${group.category}`),
        value: format.money(group.total, currency),
        items: group.items,
      }))}
      row={row}
      empty={
        <EmptyState
          icon={TOOLS.netWorth.icon}
          title={t('netWorth.empty.title')}
          message={t('netWorth.empty.message')}
        />
      }
      addLabel={t('netWorth.add')}
      sheet={<ItemSheet editor={editor} currency={currency} />}
      disclaimer
    />
  );
}
