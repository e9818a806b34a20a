import profiles from '../assets/data/countries.json';

/** Quoted by the ECB or the BNR, though no country in the profiles uses them. */
const WORLD_CURRENCIES =
  'AED AUD BRL CAD CNY EGP HKD IDR ILS INR JPY KRW MXN MYR NZD PHP RUB SGD THB USD ZAR'.split(' ');

/** Every currency that the app offers, by ISO code. */
export const currencyCodes: readonly string[] = [
  ...new Set([...profiles.countries.map((country) => country.currency), ...WORLD_CURRENCIES]),
].sort();

/** An ISO currency code starts with the code of its issuer: CH for CHF, EU for the euro. */
export function issuerOf(currency: string): string {
  return currency.slice(0, 2);
}
