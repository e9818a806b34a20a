import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, GroupTitle } from '@/components/ui/Card';
import { Columns, Stack } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { DEBT_METHODS, type DebtPlans } from '@/engine';
import type { Debt } from '@/shared/entities/debt';

const Payoff = memo(function Payoff({ title, month }: { title: string; month: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="listitem" accessible>
      <Text variant="label" weight="medium">
        {title}
      </Text>
      <Caption>{t('debts.inMonth', { month })}</Caption>
    </View>
  );
});

export function PayoffOrder({ plans }: { plans: DebtPlans<Debt> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('debts.payoffOrder')}>
      <Columns minWidth={110} gap="lg">
        {DEBT_METHODS.filter((method) => plans[method]).map((method) => (
          <Stack key={method}>
            <GroupTitle>{t(`debts.methods.${method}`)}</GroupTitle>
            <Stack role="list" testID={`result-payoffOrder-${method}`}>
              {plans[method]?.payoffOrder.map(({ debt, month }, place) => (
                <Payoff key={debt.id} title={`${place + 1}. ${debt.name}`} month={month} />
              ))}
            </Stack>
          </Stack>
        ))}
      </Columns>
    </Card>
  );
}
