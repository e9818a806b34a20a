import { demoData } from '../../dev/demoData';
import { expect, NOW } from './app';

/** Every route, and each state of one that has a layout of its own: a link, then the taps that lead there. */
export const VIEWS = {
  home: ['/'],
  'home-place': ['/', 'place-chip'],
  loan: ['/loan'],
  'loan-invalid': ['/loan?principal=1,23,4&annualRatePct=101&months=601'],
  'early-repayment': ['/early-repayment'],
  leasing: ['/leasing?loanRatePct=5&currency=CHF'],
  'leasing-check': ['/leasing?payment=452&printedRatePct=6&market=GB'],
  'leasing-afford': ['/leasing?budget=400&vatBasis=excluded'],
  compare: ['/compare?tool=leasing'],
  savings: ['/savings'],
  pension: ['/pension'],
  ...Object.fromEntries(
    ['DE', 'ES', 'FR', 'GB', 'IT', 'RO', 'NO'].map((code) => [`salary-${code}`, [`/salary?country=${code}`]]),
  ),
  vat: ['/vat'],
  converter: ['/converter'],
  'converter-picker': ['/converter', 'select-from'],
  alerts: ['/alerts'],
  'alerts-sheet': ['/alerts', 'entry'],
  crypto: ['/crypto'],
  'crypto-portfolio': ['/crypto?tab=portfolio'],
  'crypto-sheet': ['/crypto?tab=portfolio', 'add-entry'],
  economy: ['/economy'],
  inflation: ['/inflation'],
  debts: ['/debts'],
  'debts-sheet': ['/debts', 'add-entry'],
  'net-worth': ['/net-worth'],
  'net-worth-sheet': ['/net-worth', 'entry'],
  calendar: ['/calendar'],
  'calendar-sheet': ['/calendar', 'entry'],
  ...Object.fromEntries(
    ['discount', 'margin', 'split', 'unitPrice'].map((tool) => [tool, [`/quick-tools?tool=${tool}`]]),
  ),
  scenarios: ['/scenarios'],
  countries: ['/countries'],
  profile: ['/countries/BA'],
  settings: ['/settings'],
  'not-found': ['/nowhere'],
  // These go last, as the way to First run deletes the entries.
  'delete-all': ['/settings', 'delete-all'],
  'welcome-1': ['/settings', 'delete-all', 'confirm'],
  'welcome-2': ['/welcome', 'continue'],
  'welcome-3': ['/welcome', 'continue', 'continue'],
};

/** Opens each view with the demo's entries, unfolds all that it holds, and hands it to `look`. */
export async function visitViews({ app, page }, language, look) {
  const device = { ...demoData(NOW.slice(0, 10)), settings: { language } };
  const closedFold = page.locator('[aria-expanded=false]:not([aria-disabled], [data-testid^=year-])').first();
  for (const [name, [route, ...taps]] of Object.entries(VIEWS)) {
    await app.open(route, device);
    await expect(app.id('title')).toBeVisible();
    for (const id of taps) await app.id(id).first().click();
    while (await closedFold.count()) await closedFold.dispatchEvent('click');
    await expect(app.id(/^(skeleton|crashed)$/)).toHaveCount(0);
    await look(name);
  }
}
