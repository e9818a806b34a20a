import fc from 'fast-check';
import { debtPlans, debtsOwed, loan, MAX_PLANNED_DEBTS } from '@/engine';
import { anyAmount, anyPercent } from '../support/arbitraries';
import { expectSane } from '../support/sane';

const card = { name: 'card', balance: 1000, apr: 20, minPayment: 50 };
const sofa = { name: 'sofa', balance: 500, apr: 5, minPayment: 50 };
const orderOf = (plan) => plan.payoffOrder.map(({ debt, month }) => `${debt.name} ${month}`);

describe('debtPlans', () => {
  test('Avalanche takes the highest APR first and Snowball the smallest balance', () => {
    const { avalanche, snowball, cheaper } = debtPlans({ debts: [sofa, card], budget: 200 });
    expect(avalanche).toMatchObject({ months: 8, totalInterest: 80.02 });
    expect(orderOf(avalanche)).toEqual(['card 8', 'sofa 8']);
    expect(snowball).toMatchObject({ months: 9, totalInterest: 100.2 });
    expect(orderOf(snowball)).toEqual(['sofa 4', 'card 9']);
    expect(cheaper).toBe('avalanche');
  });

  test('a budget equal to the minimums is enough, and a cent less is not', () => {
    const plan = { months: 17, totalInterest: 196.13 };
    expect(debtPlans({ debts: [card, sofa], budget: 100 })).toMatchObject({
      avalanche: plan,
      snowball: plan,
      cheaper: null,
    });
    expect(debtPlans({ debts: [card, sofa], budget: 99.99 })).toEqual({
      error: 'budgetTooLow',
      field: 'budget',
    });
  });

  test('month 600 still counts', () => {
    const planFor = (balance) => debtPlans({ debts: [{ balance, apr: 0, minPayment: 1 }], budget: 1 });
    expect(planFor(600).avalanche.months).toBe(600);
    expect(planFor(600.01)).toEqual({ error: 'neverPaidOff' });
  });

  test('the debt that gets the surplus is charged interest once a month', () => {
    const { avalanche } = debtPlans({ debts: [{ balance: 10_000, apr: 20, minPayment: 250 }], budget: 500 });
    expect(avalanche).toMatchObject({ months: 25, totalInterest: 2266.06 });
  });

  test('ties keep the order of the list', () => {
    const { avalanche, snowball } = debtPlans({ debts: [card, { ...card, name: 'another' }], budget: 5000 });
    expect([avalanche, snowball].map(orderOf)).toEqual(Array(2).fill(['card 1', 'another 1']));
  });

  test('a debt that outgrows every figure is never paid off', () => {
    const debts = [{ balance: 1e12, apr: 100, minPayment: 1 }];
    expect(debtPlans({ debts, budget: 8e10 })).toEqual({ error: 'neverPaidOff' });
  });

  test('Snowball can fail where Avalanche ends', () => {
    const debts = [
      { balance: 10_000, apr: 24, minPayment: 10 },
      { balance: 9000, apr: 0, minPayment: 10 },
    ];
    expect(debtPlans({ debts, budget: 230 })).toMatchObject({ snowball: null, cheaper: 'avalanche' });
  });

  test('a settled debt asks for no minimum', () => {
    const { avalanche } = debtPlans({ debts: [{ ...card, balance: 0 }, sofa], budget: 50 });
    expect(orderOf(avalanche)).toEqual(['sofa 11']);
    expect(debtPlans({ debts: [{ ...card, balance: 0 }], budget: 50 })).toEqual({ error: 'nothingOwed' });
  });

  test('refuses more debts than it can plan, and values out of range', () => {
    const budget = 1e6;
    expect(debtPlans({ debts: Array(MAX_PLANNED_DEBTS).fill(card), budget }).avalanche.months).toBe(1);
    expect(debtPlans({ debts: Array(MAX_PLANNED_DEBTS + 1).fill(card), budget }).error).toBe('tooManyDebts');
    expect(debtPlans({ debts: [{ ...card, apr: 101 }], budget }).field).toBe('debts');
    expect(debtPlans({ debts: [card], budget: NaN }).field).toBe('budget');
  });

  test('a loan paid at its own instalment costs what its schedule says', () => {
    const { payment, totalInterest } = loan({ principal: 10_000, annualRatePct: 6, months: 60 });
    const { snowball } = debtPlans({
      debts: [{ balance: 10_000, apr: 6, minPayment: payment }],
      budget: payment,
    });
    expect(snowball).toMatchObject({ months: 60, totalInterest });
  });

  test('over the whole range, every month but the last spends exactly the budget', () => {
    const anyDebt = fc.record({
      balance: anyAmount,
      apr: anyPercent,
      minPayment: fc.oneof(fc.nat(50), anyAmount),
    });
    const cents = (amount) => BigInt(amount.toFixed(2).replace('.', ''));
    fc.assert(
      fc.property(fc.array(anyDebt, { maxLength: 5 }), anyAmount, (debts, budget) => {
        const plans = debtPlans({ debts, budget });
        expectSane(plans);
        for (const plan of [plans.avalanche, plans.snowball].filter(Boolean)) {
          const paid = debts.reduce((sum, debt) => sum + cents(debt.balance), cents(plan.totalInterest));
          expect(Number((paid - 1n) / cents(budget)) + 1).toBe(plan.months);
          expect(plan.payoffOrder).toHaveLength(debts.filter((debt) => debt.balance > 0).length);
        }
      }),
    );
  });
});

describe('debtsOwed', () => {
  const tables = { BNR: { date: '2027-01-06', rates: { EUR: 5 } } };

  test('converts before summing, and sets apart what has no rate', () => {
    const debts = [
      { ...card, currency: 'RON' },
      { ...sofa, currency: 'EUR' },
      { ...sofa, currency: 'ALL' },
    ];
    expect(debtsOwed({ debts, currency: 'EUR', tables })).toEqual({
      debts: [{ ...card, balance: 200, minPayment: 10, currency: 'EUR' }, debts[1]],
      unrated: [debts[2]],
      totalBalance: 700,
      totalMinPayment: 60,
    });
  });

  test('refuses a debt that converts to more than the largest amount', () => {
    const debts = [{ ...card, balance: 1e12, currency: 'EUR' }];
    expect(debtsOwed({ debts, currency: 'RON', tables })).toEqual({ error: 'resultTooLarge' });
  });
});
