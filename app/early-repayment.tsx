export { EarlyRepaymentScreen as default } from '@/components/EarlyRepayment/EarlyRepaymentScreen';
