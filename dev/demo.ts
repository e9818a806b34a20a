import AsyncStorage from '@react-native-async-storage/async-storage';
import { today } from '@/shared/services/clock';
import { changeData } from '@/shared/stores/useDataStore';
import { demoData } from './demoData';

/** Delete all leaves this key alone, so the demo entries do not come back after it. */
const SEEDED_KEY = 'demo.seeded';

/** Fills a new installation only, and leaves the settings to First run. */
async function seedOnce(): Promise<void> {
  if (await AsyncStorage.getItem(SEEDED_KEY)) return;
  const error = await changeData((data) =>
    data.settings.onboarded ? data : { ...demoData(today()), settings: data.settings },
  );
  if (!error) await AsyncStorage.setItem(SEEDED_KEY, 'true');
}

seedOnce().catch(console.warn);
