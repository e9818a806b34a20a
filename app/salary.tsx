export { SalaryScreen as default } from '@/components/Salary/SalaryScreen';
