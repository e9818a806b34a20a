import {
  convertCurrency,
  type ExchangeRate,
  exchangeRate,
  type NoRateReason,
  type RateTables,
} from './exchange';
import { isFailure, type Outcome, outOfRange, RESULT_TOO_LARGE } from './failure';
import { isAmount, MAX_RESULT } from './limits';
import { fromCents, toCents } from './money';

/** Coins are always quoted in euros, so that the request is the same for everyone. */
export const COIN_CURRENCY = 'EUR';

interface HeldCoin {
  quantity: number;
  buyPrice: number;
  buyCurrency: string;
  /** The coin's last known price, in euros. */
  price: number | null;
}

interface Profit {
  value: number;
  cost: number;
  /** Negative for a loss. */
  profit: number;
  /** Null for coins that cost nothing. */
  profitPct: number | null;
}

type HoldingProfit = Outcome<Profit, 'noPrice' | NoRateReason>;

interface Portfolio<Held> extends Profit {
  /** The holdings that the totals lack, for want of a price or a rate. None is ever counted as 0. */
  leftOut: Held[];
}

export interface CoinPricing {
  currency: string;
  /** The rate from the euro, or null when prices stay in euros. */
  conversion: ExchangeRate | null;
}

interface InCurrency {
  currency: string;
  tables: RateTables;
}

/** Prices are shown in the wanted currency if it has a rate, and otherwise stay in euros. */
export function coinPricing({ currency, tables }: InCurrency): CoinPricing {
  const conversion = exchangeRate({ from: COIN_CURRENCY, to: currency, tables });
  const staysInEuros = currency === COIN_CURRENCY || isFailure(conversion);
  return staysInEuros ? { currency: COIN_CURRENCY, conversion: null } : { currency, conversion };
}

/** Unrounded, as a coin can cost far less than a cent. */
export function coinPrice({ price, conversion }: { price: number; conversion: ExchangeRate | null }): number {
  return price * (conversion?.rate ?? 1);
}

function profitOf(valueCents: number, costCents: number): Outcome<Profit> {
  if (fromCents(Math.max(valueCents, costCents)) > MAX_RESULT) return RESULT_TOO_LARGE;
  return {
    value: fromCents(valueCents),
    cost: fromCents(costCents),
    profit: fromCents(valueCents - costCents),
    profitPct: costCents === 0 ? null : (100 * (valueCents - costCents)) / costCents,
  };
}

/** One holding's profit or loss, in the currency it was bought in. */
export function holdingProfit(input: HeldCoin & { tables: RateTables }): HoldingProfit {
  const { quantity, buyPrice, buyCurrency, price, tables } = input;
  if (price === null) return { error: 'noPrice' };
  const conversion =
    outOfRange({ quantity: isAmount(quantity), buyPrice: isAmount(buyPrice), price: isAmount(price) }) ??
    exchangeRate({ from: COIN_CURRENCY, to: buyCurrency, tables });
  if (isFailure(conversion)) return conversion;
  return profitOf(toCents(quantity * coinPrice({ price, conversion })), toCents(quantity * buyPrice));
}

function centsIn({ currency, tables }: InCurrency, held: HeldCoin): { value: number; cost: number } | null {
  const own = holdingProfit({ ...held, tables });
  if (isFailure(own)) return null;
  const pair = { from: held.buyCurrency, to: currency, tables };
  const value = convertCurrency({ ...pair, amount: own.value });
  const cost = convertCurrency({ ...pair, amount: own.cost });
  if (isFailure(value) || isFailure(cost)) return null;
  return { value: toCents(value.converted), cost: toCents(cost.converted) };
}

/** The totals in one currency. Each holding's value and cost are converted at the latest rate. */
export function portfolio<Held extends HeldCoin>(
  input: InCurrency & { holdings: readonly Held[] },
): Outcome<Portfolio<Held>, 'nothingPriced'> {
  const leftOut: Held[] = [];
  let valueCents = 0;
  let costCents = 0;
  for (const held of input.holdings) {
    const cents = centsIn(input, held);
    if (cents) {
      valueCents += cents.value;
      costCents += cents.cost;
    } else {
      leftOut.push(held);
    }
  }
  if (leftOut.length === input.holdings.length) return { error: 'nothingPriced' };
  const total = profitOf(valueCents, costCents);
  return isFailure(total) ? total : { ...total, leftOut };
}
