export { LoanScreen as default } from '@/components/Loan/LoanScreen';
