import { earlyRepaymentCalculator } from '@/components/EarlyRepayment/earlyRepaymentCalculator';
import { leasingCalculator } from '@/components/Leasing/leasingCalculator';
import { loanCalculator } from '@/components/Loan/loanCalculator';
import { pensionCalculator } from '@/components/Pension/pensionCalculator';
import { salaryCalculator } from '@/components/Salary/salaryCalculator';
import { savingsCalculator } from '@/components/Savings/savingsCalculator';
import { vatCalculator } from '@/components/Vat/vatCalculator';
import { salaryCountries } from '@/engine';

jest.mock('expo-router', () => ({}));

/** The calculators that are declared apart from their screens, and so load without React Native. */
export const calculators = {
  loan: loanCalculator,
  earlyRepayment: earlyRepaymentCalculator,
  leasing: leasingCalculator,
  savings: savingsCalculator,
  pension: pensionCalculator,
  vat: vatCalculator,
  ...Object.fromEntries(salaryCountries.map((code) => [`salary ${code}`, salaryCalculator(code)])),
};
