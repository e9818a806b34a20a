import type { QuoteSource } from '@/shared/services/quotes/QuoteSource';
import { answer } from './standin';

/** Real coins at made-up prices, among them one far below a cent and one with none. */
const COINS = [
  { coinId: 'bitcoin', symbol: 'BTC', name: 'Bitcoin', price: 60_000, change24h: 1.2 },
  { coinId: 'ethereum', symbol: 'ETH', name: 'Ethereum', price: 2480.35, change24h: -2.41 },
  { coinId: 'tether', symbol: 'USDT', name: 'Tether', price: 0.8612, change24h: 0 },
  { coinId: 'ripple', symbol: 'XRP', name: 'XRP', price: 1.84, change24h: 3.07 },
  { coinId: 'binancecoin', symbol: 'BNB', name: 'BNB', price: 542.1, change24h: 0.38 },
  { coinId: 'solana', symbol: 'SOL', name: 'Solana', price: 128.66, change24h: -4.9 },
  { coinId: 'cardano', symbol: 'ADA', name: 'Cardano', price: 0.5173, change24h: -0.82 },
  { coinId: 'dogecoin', symbol: 'DOGE', name: 'Dogecoin', price: 0.1426, change24h: 6.15 },
  { coinId: 'chainlink', symbol: 'LINK', name: 'Chainlink', price: 13.02, change24h: 1.74 },
  { coinId: 'shiba-inu', symbol: 'SHIB', name: 'Shiba Inu', price: 0.00001234, change24h: -1.33 },
  { coinId: 'litecoin', symbol: 'LTC', name: 'Litecoin', price: 81.4, change24h: 0.91 },
  { coinId: 'polkadot', symbol: 'DOT', name: 'Polkadot', price: null, change24h: null },
];

export const standinQuotes: QuoteSource = {
  topCoins: () => answer(() => COINS.map((coin) => ({ ...coin, updatedAt: new Date().toISOString() }))),
};
