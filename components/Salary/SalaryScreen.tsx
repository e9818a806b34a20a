import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { useCalculator } from '@/components/Calculator/useCalculator';
import { usePlace } from '@/components/Calculator/usePlace';
import { CountryChip } from '@/components/Places/CountryChip';
import { RowGroup } from '@/components/ui/Card';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import type { Figure } from '@/components/ui/Stat';
import { isSalaryCountry, type Salary, type SalaryCountry, salaryPeriods, salaryRules } from '@/engine';
import { toolLink } from '@/shared/config/tools';
import { countryName } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import { Abroad } from './Abroad';
import { assumptionsLine, wordedOptions } from './optionTexts';
import { Direction, PayInput } from './PayInput';
import { PayslipCard } from './PayslipCard';
import { type Amount, amountOf, givenIn, salaryCalculator } from './salaryCalculator';
import { Assumptions, Situation } from './Situation';
import { Sources } from './Sources';
import { Unsupported } from './Unsupported';

/** Leaves a link's values behind: they were in another country's currency and options. */
function switchCountry(country: string): void {
  router.replace(toolLink('salary', { country }));
}

function CountrySalary({ country }: { country: SalaryCountry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const calculator = useCalculator(useMemo(() => salaryCalculator(country), [country]));
  const options = wordedOptions(country, t, format);
  const salaryProps = { country, calculator };
  const money = (amount: number): string => format.money(amount, calculator.currency);

  function figure(salary: Salary | undefined, name: Amount, label = t(`salary.amounts.${name}`)): Figure {
    return { name, label, text: salary && money(amountOf(salary, name)) };
  }

  function card(answer: { result: Salary } | null): ResultCardProps {
    const salary = answer?.result;
    const { values } = calculator.read();
    const given = givenIn(values);
    if (given.side === 'net') {
      return {
        main: figure(salary, 'grossMonthly'),
        note: t('salary.lowestGross'),
        details: [figure(salary, 'grossAnnual'), figure(salary, given.name)],
      };
    }
    const periods = salaryPeriods(country, values.payments);
    const extra = salary?.payslips.find(({ period }) => period === 'extraPayment');
    const keptPct = salary?.keptPct ?? null;
    return {
      main: figure(
        salary,
        'netMonthly',
        periods.includes('payment') ? t('salary.averagePayment') : undefined,
      ),
      details: [
        figure(salary, 'netAnnual'),
        periods.includes('extraPayment')
          ? { name: 'netExtraPayment', label: t('salary.netExtraPayment'), text: extra && money(extra.net) }
          : {
              name: 'keptPct',
              label: t('salary.kept'),
              text: keptPct === null ? null : format.percent(keptPct, 2),
            },
      ],
    };
  }

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.salary')}
      action={<CountryChip value={country} onChange={switchCountry} />}
      mode={<Direction {...salaryProps} />}
      card={card}
      describe={({ values }) => {
        const { name } = givenIn(values);
        return [
          {
            label: countryName(t, country),
            text: t('salary.rulesOf', { year: salaryRules[country].taxYear }),
          },
          { label: t(`salary.amounts.${name}`), text: money(Number(values[name])) },
          { label: t('salary.situation'), text: assumptionsLine(options, values) },
        ];
      }}
      moreResults={({ result }) => [
        { label: t('salary.contributionsAnnual'), text: money(result.contributionsAnnual) },
        { label: t('salary.taxAnnual'), text: money(result.incomeTaxAnnual) },
      ]}
      saving={{ name: ({ result }) => `${countryName(t, country)} · ${money(result.grossAnnual)}` }}
    >
      <Assumptions form={calculator} options={options} />
      <PayInput {...salaryProps} />
      <Situation form={calculator} options={options} />
      <PayslipCard {...salaryProps} />
      <RowGroup>
        <Abroad {...salaryProps} />
        <Sources country={country} />
      </RowGroup>
    </CalculatorScreen>
  );
}

export function SalaryScreen(): ReactNode {
  const { code } = usePlace().country;
  return isSalaryCountry(code) ? <CountrySalary key={code} country={code} /> : <Unsupported country={code} />;
}
