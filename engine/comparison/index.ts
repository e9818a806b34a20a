export type { Candidate } from './commonBasis';
export { compare, rankValues, type Comparison, type Verdict } from './compare';
export { leaseFigures, loanFigures, savingsFigures } from './figures';
export { COMPARED_TOOLS, MEASURE_UNITS, type ComparedTool, type Measure } from './measures';
