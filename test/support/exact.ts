// The definitions of docs/calculators.md in BigInt alone. Slow, and shares no code with the engine.

export const cents = (amount = 0) => BigInt(amount.toFixed(2).replace('.', ''));
const millionths = (percent) => BigInt(percent.toFixed(4).replace('.', ''));
const units = (whole) => Number(whole) / 100;
const halfUp = (top, bottom) => top / bottom + ((top % bottom) * 2n >= bottom ? 1n : 0n);

export function exactLoan(input) {
  const principal = cents(input.principal);
  const rate = millionths(input.annualRatePct);
  const term = BigInt(input.months);
  const one = 12_000_000n;
  const isAnnuity = input.type !== 'equalPrincipal';
  const growth = (one + rate) ** term;
  const agreed =
    isAnnuity && rate > 0n
      ? halfUp(principal * rate * growth, one * (growth - one ** term))
      : halfUp(principal, term);

  const schedule = [];
  let [balance, totalInterest] = [principal, 0n];
  for (let month = 1; month === 1 || balance > 0n; month++) {
    const interest = halfUp(balance * rate, one);
    const due = agreed - (isAnnuity ? interest : 0n) + cents(input.extraMonthly);
    const repaid = month === input.months || due >= balance ? balance : due;
    balance -= repaid;
    totalInterest += interest;
    schedule.push({
      month,
      payment: units(repaid + interest),
      interest: units(interest),
      principal: units(repaid),
      balance: units(balance),
    });
  }
  const fees = cents(input.upfrontFees) + cents(input.monthlyFees) * BigInt(schedule.length);
  return {
    payment: units(agreed + (isAnnuity ? 0n : halfUp(principal * rate, one))),
    lastPayment: schedule.at(-1).payment,
    months: schedule.length,
    totalInterest: units(totalInterest),
    totalFees: units(fees),
    totalCost: units(principal + totalInterest + fees),
    schedule,
  };
}

/** Month by month, in a unit so small that every division of 50 years comes out whole. */
export function exactSavings(input) {
  const years = BigInt(input.years);
  const cent = (12_000_000n ** 12n * 1_000_000n) ** years;
  const [deposit, allowance] = [cents(input.monthly) * cent, cents(input.allowance) * cent];
  let paidIn = cents(input.initial) * cent;
  let [balance, taxPaid] = [paidIn, 0n];
  for (let year = 0; year < input.years; year++) {
    let interest = 0n;
    for (let month = 0; month < 12; month++) {
      const earning = { simple: paidIn, yearly: balance, monthly: balance + interest }[input.compounding];
      interest += (earning * millionths(input.annualRatePct)) / 12_000_000n;
      paidIn += deposit;
      balance += deposit;
    }
    const tax = interest > allowance ? ((interest - allowance) * millionths(input.taxPct)) / 1_000_000n : 0n;
    balance += interest - tax;
    taxPaid += tax;
  }
  return { net: units(halfUp(balance, cent)), taxPaid: units(halfUp(taxPaid, cent)) };
}
