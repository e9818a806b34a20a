import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettledAnswer } from '@/components/Form/useForm';
import { BreakdownRow } from '@/components/ui/Breakdown';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { FULL_CAREER_YEARS, type PensionResult } from '@/engine';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';
import { useFormat } from '@/shared/i18n/useFormat';
import type { PensionCalculator } from './pensionCalculator';

const STEPS = ['yearsLeft', 'finalSalary', 'totalYears', 'fullCareer', 'earnedPct'] as const;
const CAVEATS = ['formula', 'steadyCareer', 'futureMoney', 'noNationalRules'] as const;

/** The figures between the inputs and the estimate, for the screen and for Copy and Share. */
export function pensionSteps(
  result: PensionResult,
  currency: string,
  t: Translate,
  format: Format,
): { name: string; label: string; text: string }[] {
  const texts = {
    yearsLeft: format.number(result.yearsLeft),
    finalSalary: format.money(result.finalSalary, currency),
    totalYears: format.number(result.totalYears),
    fullCareer: format.number(FULL_CAREER_YEARS),
    earnedPct: format.percent(result.earnedPct),
  };
  return STEPS.map((name) => ({ name, label: t(`pension.steps.${name}`), text: texts[name] }));
}

export function Assumptions({ calculator }: { calculator: PensionCalculator }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const result = useSettledAnswer(calculator)?.result;
  const steps = result ? pensionSteps(result, calculator.currency, t, format) : [];
  return (
    <Card title={t('pension.assumptions')} testID="assumptions">
      {steps.map((step) => (
        <BreakdownRow key={step.name} {...step} />
      ))}
      <Divider />
      {CAVEATS.map((caveat) => (
        <Text key={caveat} variant="label" color="textMuted">
          {t(`pension.caveats.${caveat}`)}
        </Text>
      ))}
    </Card>
  );
}
