import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { CrashScreen } from '@/components/Recovery/CrashScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { ColorsContext, darkColors, lightColors } from '@/shared/theme';
import { Gate } from './Gate';
import { Upkeep } from './Upkeep';
import { useStartUp } from './useStartUp';

export function Root(): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const started = useStartUp();

  useEffect(() => void setBackgroundColorAsync(colors.bg), [colors]);

  if (!started) return null;
  return (
    <ColorsContext value={colors}>
      <StatusBar style="auto" />
      <Stack
        unstable_screenErrorBoundary={CrashScreen}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.bg } }}
        screenLayout={({ route, children }) => <Gate route={route}>{children}</Gate>}
      />
      <ToastHost />
      <Upkeep />
    </ColorsContext>
  );
}
