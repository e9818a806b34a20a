import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fields } from '@/components/Form/fields';
import { NameSheet } from '@/components/Form/NameSheet';
import type { Answer } from '@/components/Form/readForm';
import { useAnswerAction } from '@/components/Form/useForm';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Layout';
import { toast } from '@/components/ui/toast';
import { withEntry } from '@/shared/stores/entries';
import { changeData, type SaveError } from '@/shared/stores/useDataStore';
import type { Calculator } from './useCalculator';

export interface Saving<F extends Fields, Result> {
  /** The name that a new scenario is offered. */
  name: (answer: Answer<F, Result>) => string;
  /** In place of "Save scenario". */
  label?: string;
  /** Adds the way to the comparison, for tools that it has measures for. */
  compares?: boolean;
}

export function ScenarioButtons<F extends Fields, Result>(
  props: Saving<F, Result> & { calculator: Calculator<F, Result> },
): ReactNode {
  const { t } = useTranslation();
  const { calculator, label = t('calculator.saveScenario'), compares } = props;
  const { tool, currency, place } = calculator;
  const [offeredName, setOfferedName] = useState<string | null>(null);
  const control = useAnswerAction(calculator, (answer) => setOfferedName(props.name(answer)));

  async function save({ name }: { name: string }): Promise<SaveError | null> {
    const inputs = { country: place.country.code, ...calculator.inputs() };
    const scenario = { tool, name, currency, inputs, createdAt: new Date().toISOString() };
    const error = await changeData((data) => withEntry(data, 'scenarios', () => scenario));
    if (!error)
      toast.offer(t('calculator.saved'), {
        label: t('calculator.showSaved'),
        onPress: () => router.push('/scenarios'),
      });
    return error;
  }

  return (
    <>
      <Columns minWidth="content">
        <Button icon={Bookmark} label={label} testID="save-scenario" {...control} />
        {compares && (
          <Button
            tone="quiet"
            icon={Columns3}
            label={t('calculator.compare')}
            testID="compare"
            onPress={() => router.push({ pathname: '/compare', params: { tool } })}
          />
        )}
      </Columns>
      {offeredName !== null && (
        <NameSheet title={label} name={offeredName} onSave={save} onClose={() => setOfferedName(null)} />
      )}
    </>
  );
}
