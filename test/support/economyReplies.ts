// Made-up replies in the formats of the World Bank and of CoinGecko.

export const WORLD_BANK_NO_DATA = JSON.stringify([{ page: 0, pages: 0, total: 0, lastupdated: null }, null]);

export const WORLD_BANK_ERROR = JSON.stringify([{ message: [{ id: '120', key: 'Invalid value' }] }]);

/** `values` maps dates such as 2025 or 2025Q4 to a number or null. Rows come newest first. */
export function worldBankReply(values, meta = {}) {
  const rows = Object.entries(values).map(([date, value]) => ({ date, value, unit: '', obs_status: '' }));
  return JSON.stringify([
    { page: 1, pages: 1, per_page: 80, total: rows.length, lastupdated: '2026-07-01', ...meta },
    rows.reverse(),
  ]);
}

/** The country and the indicator code that a request asks for. */
export function worldBankQuery(url) {
  const [, iso3, code] = /country\/(\w+)\/indicator\/([\w.]+)/.exec(url);
  return { iso3, code };
}

export function coin(id, price, fields = {}) {
  return {
    id,
    symbol: id.slice(0, 3),
    name: id.charAt(0).toUpperCase() + id.slice(1),
    image: `https://images.invalid/${id}.png`,
    current_price: price,
    price_change_percentage_24h: 1.2,
    ...fields,
  };
}

export function coinGeckoReply(coins, updatedAt = '2027-01-07T09:59:00.000Z') {
  return JSON.stringify(coins.map((entry) => ({ last_updated: updatedAt, ...entry })));
}

export function manyCoins(count) {
  return Array.from({ length: count }, (_, index) => coin(`coin-${index + 1}`, 1000 / (index + 1)));
}
