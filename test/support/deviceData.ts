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

/** Puts a device past First run into a page's storage, once, so that a reload is a restart. */
export function seedDevice(page, { settings = {}, ...entries } = {}) {
  const text = JSON.stringify({
    format: 'florin',
    version: 1,
    settings: { ...SETTINGS, ...settings },
    ...NO_ENTRIES,
    ...entries,
  });
  return page.addInitScript((stored) => {
    if (sessionStorage.getItem('seeded')) return;
    sessionStorage.setItem('seeded', 'yes');
    localStorage.setItem('florin.data', stored);
  }, text);
}
