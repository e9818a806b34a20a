import type { PersonalData } from '../../shared/entities/personalData';

export interface Device extends Partial<Omit<PersonalData, 'settings'>> {
  settings?: Partial<PersonalData['settings']>;
  /** By cache name, such as `rates.ECB`. */
  caches?: Record<string, unknown>;
}

const SETTINGS = {
  language: 'en',
  countryCode: 'DE',
  currency: 'EUR',
  notificationsEnabled: true,
  onboarded: true,
};

const NO_ENTRIES = {
  scenarios: [],
  alerts: [],
  debts: [],
  netWorthItems: [],
  netWorthSnapshots: [],
  events: [],
  holdings: [],
};

/** What a browser's storage holds for a device past First run. */
export function storageOf({ settings, caches = {}, ...entries }: Device = {}): Record<string, string> {
  const data = {
    format: 'florin',
    version: 1,
    settings: { ...SETTINGS, ...settings },
    ...NO_ENTRIES,
    ...entries,
  };
  const cached = Object.entries(caches).map(([name, value]) => [
    `florin.cache.${name}`,
    JSON.stringify(value),
  ]);
  return { 'florin.data': JSON.stringify(data), ...Object.fromEntries(cached) };
}
