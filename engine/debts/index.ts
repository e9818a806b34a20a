export * from './debtPlans';
export * from './debtsOwed';
export type { DebtPlan } from './payOff';
