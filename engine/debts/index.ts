export * from './debtPlans';
export * from './debtsOwed';
