export { SavingsScreen as default } from '@/components/Savings/SavingsScreen';
