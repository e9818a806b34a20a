import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ToastHost } from '@/components/ui/ToastHost';
import { ColorsContext, darkColors, lightColors } from '@/shared/theme';
import { FirstRunGate } from './FirstRunGate';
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
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.bg } }}
        screenLayout={({ route, children }) => <FirstRunGate routeName={route.name}>{children}</FirstRunGate>}
      />
      <ToastHost />
    </ColorsContext>
  );
}
