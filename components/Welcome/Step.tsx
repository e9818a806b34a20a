import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoMatch } from '@/components/ui/NoMatch';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Layout';
import { ListScreen, type Section } from '@/components/ui/ListScreen';
import type { Option } from '@/components/ui/option';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import type { SaveError } from '@/shared/stores/useDataStore';
import { useStyles } from './Step.styles';

export interface StepPosition {
  /** Counted from 1. */
  number: number;
  count: number;
  onBack: () => void;
  onContinue: () => void;
}

interface StepProps<Value> extends StepPosition {
  logo?: ReactNode;
  title: string;
  lead: string;
  search?: ReactNode;
  sections: readonly Section<Option<Value>>[];
  value: Value;
  save: (value: Value) => Promise<SaveError | null>;
  below?: ReactNode;
  /** Stands above the main button. */
  note?: ReactNode;
}

/** One step of First run: its place among them, a list to choose from, and the way on. */
export function Step<Value extends string>(props: StepProps<Value>): ReactNode {
  const { number, count, title, value, save } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const pick = (picked: Value): void => void save(picked).then(toast.ifUnsaved);
  return (
    <ListScreen
      title={title}
      leading={
        <View style={styles.side}>
          {number > 1 && (
            <IconButton icon={ArrowLeft} label={t('common.back')} testID="back" onPress={props.onBack} />
          )}
        </View>
      }
      middle={
        <Inline gap="xs" justify="center">
          {Array.from({ length: count }, (_, index) => (
            <View key={index} style={[styles.dash, index < number && styles.reached]} />
          ))}
        </Inline>
      }
      actions={
        <Inline justify="flex-end" style={styles.side}>
          <Text variant="label" color="textMuted" testID="step">
            {t('welcome.step', { number, total: count })}
          </Text>
        </Inline>
      }
      above={
        <>
          {props.logo}
          <Stack gap="xs">
            <Text variant="display" role="heading" testID="title">
              {title}
            </Text>
            <Text color="textMuted">{props.lead}</Text>
          </Stack>
          {props.search}
        </>
      }
      sections={props.sections}
      keyOf={(option) => option.value}
      renderRow={(option) => <OptionRow option={option} chosen={option.value === value} onPick={pick} />}
      empty={<NoMatch />}
      below={props.below}
      footer={
        <>
          {props.note}
          <Button
            label={t(number < count ? 'welcome.continue' : 'welcome.start')}
            testID="continue"
            onPress={props.onContinue}
          />
        </>
      }
    />
  );
}
