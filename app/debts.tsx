export { DebtsScreen as default } from '@/components/Debts/DebtsScreen';
