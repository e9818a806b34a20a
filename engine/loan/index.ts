export { earlyRepayment } from './earlyRepayment';
export { loan, LOAN_TYPES, type LoanInput, type LoanResult } from './loan';
export { scheduleByYear, type ScheduleRow } from './schedule';
