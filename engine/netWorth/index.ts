export * from './categories';
export { type NetWorth, netWorth } from './netWorth';
export * from './snapshots';
