import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { i18n } from '@/shared/i18n/i18n';
import { removeBackupCopies } from '@/shared/services/backup';
import { loadRememberedInputs } from '@/shared/stores/rememberedInputs';
import { loadData, useDataStore } from '@/shared/stores/useDataStore';
import { fontFiles } from '@/shared/theme/fonts';

function followLanguage(): void {
  const { language } = useDataStore.getState().data.settings;
  if (language !== i18n.language) void i18n.changeLanguage(language);
  if (process.env.EXPO_OS === 'web') document.documentElement.lang = language;
}

/** Loads the font and what the device holds, behind the splash screen. True once there is something to show. */
export function useStartUp(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [dataRead, setDataRead] = useState(false);
  const done = dataRead && (fontsLoaded || fontError !== null);

  useEffect(() => {
    const unsubscribe = useDataStore.subscribe(followLanguage);
    void Promise.all([loadData(), loadRememberedInputs()]).then(() => setDataRead(true));
    return unsubscribe;
  }, []);

  useEffect(() => {
    if (!done) return;
    hide();
    void removeBackupCopies();
  }, [done]);

  return done;
}
