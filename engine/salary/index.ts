export { grossSalary } from './grossSalary';
export { netSalary, type Salary } from './netSalary';
export {
  isSalaryCountry,
  type PayslipLineId,
  salaryCountries,
  type SalaryCountry,
  type SalaryOptionRule,
  type SalaryOptions,
  salaryRules,
} from './ruleSets';
export type { PayPeriod, Payslip, PayslipLine, PayslipNote, PayslipStep } from './types';
