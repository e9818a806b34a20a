import type { ReactNode } from 'react';
import type { Fields } from '@/components/Form/fields';
import type { Answer } from '@/components/Form/readForm';
import { Screen } from '@/components/ui/Screen';
import { type SummaryLine, summaryText } from '@/components/ui/sharing';
import { HeaderFigure, type LiveProps, LiveResult } from './LiveResult';
import { type Saving, ScenarioButtons } from './ScenarioButtons';
import { CopyButton, ShareButton } from './SummaryButtons';
import type { Calculator } from './useCalculator';

interface CalculatorScreenProps<F extends Fields, Result> extends Pick<LiveProps<F, Result>, 'card'> {
  calculator: Calculator<F, Result>;
  title: string;
  /** The inputs in words, for Copy and Share. The card's figures follow them. */
  describe: (answer: Answer<F, Result>) => readonly SummaryLine[];
  /** Results for Copy and Share beyond those on the card. */
  moreResults?: (answer: Answer<F, Result>) => readonly SummaryLine[];
  /** Stands above the result. */
  mode?: ReactNode;
  /** A chip or button that takes Copy's place in the header; Copy moves to the foot. */
  action?: ReactNode;
  /** Takes the result card's place, as an empty state does. */
  instead?: ReactNode;
  saving?: Saving<F, Result>;
  /** The fields, then any detail. */
  children: ReactNode;
}

/** The frame of every calculator: mode, result, fields, detail, buttons, disclaimer. */
export function CalculatorScreen<F extends Fields, Result>(
  props: CalculatorScreenProps<F, Result>,
): ReactNode {
  const { calculator, title, card, describe, moreResults, mode, action, instead, saving, children } = props;

  function summary(answer: Answer<F, Result>): string {
    const { main, asides = [], details = [] } = card(answer);
    return summaryText(title, describe(answer), [
      main,
      ...asides,
      ...details,
      ...(moreResults?.(answer) ?? []),
    ]);
  }

  return (
    <Screen
      title={title}
      whenScrolled={<HeaderFigure form={calculator} card={card} title={title} />}
      disclaimer
      actions={
        <>
          {action ?? <CopyButton form={calculator} summary={summary} />}
          <ShareButton form={calculator} summary={summary} />
        </>
      }
    >
      {mode}
      {instead || <LiveResult form={calculator} card={card} />}
      {children}
      {saving && <ScenarioButtons calculator={calculator} {...saving} />}
      {action ? <CopyButton wide form={calculator} summary={summary} /> : null}
    </Screen>
  );
}
