export { earlyRepayment, type EarlyRepaymentResult } from './earlyRepayment';
export { loan, LOAN_TYPES, type LoanInput, type LoanResult } from './loan';
export { scheduleByYear, type ScheduleRow, type ScheduleYear } from './schedule';
