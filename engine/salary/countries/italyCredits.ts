import { bandOf, excess } from '../brackets';
import { cut, nearestCent } from '../rounding';
import { type OptionsOf, ruleSets } from '../ruleSets';

type Options = OptionsOf<'IT'>;

/** A fixed amount, and a part that fades to nothing at the band's limit. Past the last band, 0. */
interface CreditBand {
  upTo: number;
  amount: number;
  fading?: { amount: number; over: number; uncut?: boolean };
}

export interface Credits {
  work: number;
  workTopUp: number;
  family: number;
  wedge: number;
}

const { workCredit, familyCredits, wedge } = ruleSets.IT.figures;
const { spouse, child } = familyCredits;

/** The law keeps four decimals of a ratio. */
const RATIO_DECIMALS = 4;

/** The taxable incomes past which a credit jumps up, and by how much. */
export const creditJumps: readonly { above: number; amount: number }[] = [
  workCredit.bands,
  workCredit.topUp,
  spouse.topUp,
  wedge.credit,
].flatMap((bands) =>
  bands
    .map(({ upTo }) => ({ above: upTo, amount: creditAt(bands, upTo + 0.01) - creditAt(bands, upTo) }))
    .filter(({ amount }) => amount > 0),
);

function creditAt(bands: readonly CreditBand[], income: number): number {
  const band = bandOf(bands, income);
  if (!band?.fading) return band?.amount ?? 0;
  const ratio = (band.upTo - income) / band.fading.over;
  return nearestCent(
    band.amount + band.fading.amount * (band.fading.uncut ? ratio : cut(ratio, RATIO_DECIMALS)),
  );
}

function spouseCredit(income: number): number {
  const { upTo, amount, reduction } = spouse.lowIncome;
  if (income <= upTo) return nearestCent(amount - reduction * cut(income / upTo, RATIO_DECIMALS));
  return creditAt(spouse.bands, income) + creditAt(spouse.topUp, income);
}

function childCredit(
  income: number,
  { children21to29: count, childrenInFull, dependentSpouse }: Options,
): number {
  const limit = child.incomeLimit + child.limitPerFurtherChild * (count - 1);
  const inFull = child.amount * count * cut(excess(limit, income) / limit, RATIO_DECIMALS);
  return nearestCent(childrenInFull || dependentSpouse ? inFull : inFull / 2);
}

/** The detrazioni: amounts that come off the tax, not off the income. */
export function creditsFor(income: number, options: Options): Credits {
  return {
    work: creditAt(workCredit.bands, income),
    workTopUp: creditAt(workCredit.topUp, income),
    family: (options.dependentSpouse ? spouseCredit(income) : 0) + childCredit(income, options),
    wedge: creditAt(wedge.credit, income),
  };
}
