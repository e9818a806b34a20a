import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { DEBT_METHODS, type DebtPlans } from '@/engine';
import type { Debt } from '@/shared/entities/debt';

/** Each method's order, in the column that it has in the table above. */
export function PayoffOrder({ plans }: { plans: DebtPlans<Debt> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('debts.payoffOrder')}>
      <Inline align="flex-start" gap="lg">
        {DEBT_METHODS.map((method) => (
          <Stack
            key={method}
            grow
            role="list"
            aria-label={t(`debts.methods.${method}`)}
            testID={`result-payoffOrder-${method}`}
          >
            {plans[method]?.payoffOrder.map(({ debt, month }, place) => (
              <View key={debt.id} role="listitem" accessible>
                <Text variant="label" weight="medium">{`${place + 1}. ${debt.name}`}</Text>
                <Caption>{t('debts.inMonth', { month })}</Caption>
              </View>
            ))}
          </Stack>
        ))}
      </Inline>
    </Card>
  );
}
