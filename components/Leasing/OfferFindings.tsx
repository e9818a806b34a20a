import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettledAnswer } from '@/components/Form/useForm';
import { RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import type { MatchingTerms, PrintedRateCheck } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import { describeTerms } from './describeTerms';
import type { PartProps } from './leasingCalculator';

function PrintedRateFinding({ calculator, check }: PartProps & { check: PrintedRateCheck }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: number): string => format.money(Math.abs(amount), calculator.currency);
  const { verdict } = check;
  const message = t(`leasing.findings.${verdict}`, {
    rate: format.percent(check.ratePct),
    payment: money(check.payment),
    gap: money(check.monthlyGap),
    sum: money(check.gapAtSigning),
  });

  function nameOf(changes: MatchingTerms['changes']): string {
    const phrases = describeTerms(changes, t, money);
    if (changes.months) phrases.push(t('leasing.payments', { count: changes.months }));
    if (changes.payment) phrases.push(t('leasing.findings.feesInPayment'));
    return phrases.join(' · ');
  }

  if (verdict === 'matches' || verdict === 'isApr') {
    return <Notice testID="finding" tone="positive" icon={CircleCheck} message={message} />;
  }
  if (verdict !== 'otherTerms') return <Notice testID="finding" tone="warning" message={message} />;
  return (
    <Notice testID="finding" tone="gold" icon={Lightbulb} message={message}>
      <RowGroup>
        {check.matchingTerms.map(({ changes, payment }, place) => (
          <Row
            key={place}
            testID="apply-terms"
            title={nameOf(changes)}
            subtitle={t('leasing.findings.gives', { payment: money(payment) })}
            value={t('leasing.findings.apply')}
            onPress={() => calculator.set(changes)}
          />
        ))}
      </RowGroup>
    </Notice>
  );
}

/** What checking an offer turned up. */
export function OfferFindings({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { hiddenDiscount = 0, printedRate } = useSettledAnswer(calculator)?.result ?? {};
  return (
    <>
      {hiddenDiscount > 0 && (
        <Notice
          testID="hidden-discount"
          tone="gold"
          message={t('leasing.findings.hiddenDiscount', {
            amount: format.money(hiddenDiscount, calculator.currency),
          })}
        />
      )}
      {printedRate && <PrintedRateFinding calculator={calculator} check={printedRate} />}
    </>
  );
}
