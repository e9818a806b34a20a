import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { toast } from '@/components/ui/toast';
import { changeSettings } from '@/shared/stores/settings';
import { CountryStep } from './CountryStep';
import { CurrencyStep } from './CurrencyStep';
import { LanguageStep } from './LanguageStep';

const STEPS = [LanguageStep, CountryStep, CurrencyStep];

/** The root layout leaves First run once this is saved. */
function finish(): void {
  void changeSettings(() => ({ onboarded: true })).then(toast.ifUnsaved);
}

/** Each choice is saved as it is made, so the language applies at once. */
export function WelcomeScreen(): ReactNode {
  const [index, setIndex] = useState(0);
  const CurrentStep = STEPS[index] ?? LanguageStep;

  useEffect(() => {
    if (Platform.OS !== 'android' || index === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => subscription.remove();
  }, [index]);

  return (
    <CurrentStep
      number={index + 1}
      count={STEPS.length}
      onBack={() => setIndex(index - 1)}
      onContinue={index + 1 < STEPS.length ? () => setIndex(index + 1) : finish}
    />
  );
}
