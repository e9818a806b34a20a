import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { PersonalData } from '@/shared/entities/personalData';
import { toDay } from '@/shared/services/clock';

type ListName = Exclude<keyof PersonalData, 'settings' | 'netWorthSnapshots'>;
type Draft<List extends ListName> = Omit<PersonalData[List][number], 'id'>;

const FORTNIGHTS = 26;

const LEASE_OFFERS = [
  { name: 'Dealer', downPayment: 7_000, residual: 15_750, annualRatePct: 5.9, upfrontFees: 490 },
  { name: 'Bank', downPayment: 7_000, residual: 14_000, annualRatePct: 5.2, upfrontFees: 250 },
  { name: 'Online', downPayment: 3_500, residual: 17_500, annualRatePct: 6.4, upfrontFees: 0 },
];

function withIds<List extends ListName>(list: List, drafts: Draft<List>[]): ({ id: string } & Draft<List>)[] {
  return drafts.map((draft, index) => ({ id: `${list}-${index + 1}`, ...draft }));
}

/** A made-up household in Germany with entries of every kind, dated around `day`. */
export function demoData(day: string): PersonalData {
  const inDays = (days: number): string => toDay(addDays(parseISO(day), days));
  const daysAgo = (days: number): string => `${inDays(-days)}T10:30:00.000Z`;
  const currency = 'EUR';

  return {
    settings: { language: 'en', countryCode: 'DE', currency, notificationsEnabled: true, onboarded: true },
    scenarios: withIds('scenarios', [
      {
        tool: 'loan',
        name: 'Flat, 25 years',
        currency,
        inputs: { principal: 280_000, annualRatePct: 3.65, months: 300 },
        createdAt: daysAgo(12),
      },
      {
        tool: 'loan',
        name: 'Flat, 20 years with a fee',
        currency,
        inputs: { principal: 280_000, annualRatePct: 3.4, months: 240, upfrontFees: 1_500 },
        createdAt: daysAgo(11),
      },
      ...LEASE_OFFERS.map(({ name, ...terms }) => ({
        tool: 'leasing',
        name,
        currency,
        inputs: { price: 35_000, months: 36, ...terms },
        createdAt: daysAgo(6),
      })),
      {
        tool: 'savings',
        name: 'University fund',
        currency,
        inputs: {
          initial: 5_000,
          monthly: 150,
          annualRatePct: 3,
          years: 15,
          compounding: 'monthly',
          taxPct: 26.375,
          allowance: 1_000,
        },
        createdAt: daysAgo(4),
      },
    ]),
    alerts: withIds('alerts', [
      {
        from: currency,
        to: 'USD',
        direction: 'above',
        threshold: 1.25,
        active: true,
        armed: true,
        lastTriggeredAt: null,
      },
      {
        from: currency,
        to: 'CHF',
        direction: 'below',
        threshold: 0.92,
        active: false,
        armed: false,
        lastTriggeredAt: daysAgo(20),
      },
    ]),
    debts: withIds('debts', [
      { name: 'Credit card', balance: 2_850, apr: 18.9, minPayment: 85, currency },
      { name: 'Car loan', balance: 9_400, apr: 5.49, minPayment: 240, currency },
      { name: 'Kitchen instalments', balance: 1_260, apr: 0, minPayment: 70, currency },
    ]),
    netWorthItems: withIds('netWorthItems', [
      { kind: 'asset', category: 'cash', name: 'Current account', value: 3_412.58, currency },
      { kind: 'asset', category: 'cash', name: 'Savings in francs', value: 8_000, currency: 'CHF' },
      { kind: 'asset', category: 'investments', name: 'World index fund', value: 31_740.2, currency },
      { kind: 'asset', category: 'pension', name: 'Company pension', value: 18_900, currency },
      { kind: 'asset', category: 'vehicles', name: 'Estate car', value: 14_500, currency },
      { kind: 'liability', category: 'loans', name: 'Car loan', value: 9_400, currency },
      { kind: 'liability', category: 'cards', name: 'Credit card', value: 2_850, currency },
    ]),
    netWorthSnapshots: Array.from({ length: FORTNIGHTS }, (_, index) => ({
      date: inDays(14 * (index - FORTNIGHTS)),
      total: Math.round(52_000 + 480 * index + 900 * Math.sin(index / 2)),
      currency,
    })),
    events: withIds('events', [
      {
        title: 'Rent',
        amount: 1_180,
        currency,
        dueDate: `${day.slice(0, 8)}01`,
        repeat: 'monthly',
        remind: true,
      },
      {
        title: 'Car loan',
        amount: 240,
        currency,
        dueDate: `${day.slice(0, 8)}15`,
        repeat: 'monthly',
        remind: false,
      },
      { title: 'Car insurance', amount: 486.4, currency, dueDate: inDays(5), repeat: 'yearly', remind: true },
      { title: 'Tax return', amount: null, currency, dueDate: inDays(19), repeat: 'none', remind: true },
    ]),
    holdings: withIds('holdings', [
      { coinId: 'bitcoin', quantity: 0.045, buyPrice: 52_300, buyCurrency: currency },
      { coinId: 'ethereum', quantity: 0.8, buyPrice: 3_650, buyCurrency: 'USD' },
    ]),
  };
}
