import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { fontFamily } from './typography';

export const fontFiles = {
  [fontFamily.regular]: Onest_400Regular,
  [fontFamily.medium]: Onest_500Medium,
  [fontFamily.semibold]: Onest_600SemiBold,
  [fontFamily.bold]: Onest_700Bold,
};
