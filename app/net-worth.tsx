export { NetWorthScreen as default } from '@/components/NetWorth/NetWorthScreen';
