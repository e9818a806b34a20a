import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/ListScreen';
import { OptionRow } from '@/components/ui/OptionRow';
import type { Scenario } from '@/shared/entities/scenario';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Choice } from './useChoice';

/** A button that opens the list of saved scenarios, to tick those to compare. */
export function ScenarioChooser({ saved, chosen, isFull, toggle }: Choice): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function renderRow(scenario: Scenario): ReactNode {
    const { id, name, currency, createdAt } = scenario;
    const isChosen = chosen.includes(scenario);
    return (
      <OptionRow
        role="checkbox"
        option={{
          value: id,
          label: name,
          detail: `${format.date(createdAt)} · ${currency}`,
          testID: 'entry',
        }}
        chosen={isChosen}
        disabled={isFull && !isChosen}
        onPick={toggle}
      />
    );
  }

  return (
    <>
      <Button
        tone="quiet"
        icon={ListChecks}
        label={t('comparison.choose')}
        testID="choose"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t('comparison.chooseTitle')}
          onRequestClose={close}
        >
          <ListScreen
            title={t('comparison.chooseTitle')}
            leading={null}
            sections={[{ items: saved }]}
            keyOf={({ id }) => id}
            renderRow={renderRow}
            footer={<Button label={t('comparison.done')} testID="done" onPress={close} />}
          />
        </Modal>
      )}
    </>
  );
}
