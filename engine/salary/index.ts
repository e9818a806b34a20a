export { salaryAbroad, type SalaryAbroad } from './abroad';
export { grossSalary } from './grossSalary';
export { netSalary, type Salary } from './netSalary';
export { optionHasEffect } from './options';
export { salaryPeriods } from './payroll';
export {
  isSalaryCountry,
  type PayslipLineId,
  salaryCountries,
  type SalaryCountry,
  type SalaryOptionRule,
  type SalaryOptions,
  type SalaryOptionValue,
  salaryRules,
} from './ruleSets';
export type { PayPeriod, Payslip, PayslipLine, PayslipNote, PayslipStep } from './types';
