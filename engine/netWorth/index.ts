export * from './categories';
export { type NetWorth, netWorth, signedValue, worthOf } from './netWorth';
export * from './snapshots';
