import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Flag } from '@/components/Places/Flag';
import { Chip } from '@/components/ui/Chips';
import { useSettings } from '@/shared/stores/settings';
import { size } from '@/shared/theme';

export function PlaceChip(): ReactNode {
  const { countryCode, currency } = useSettings();
  return (
    <Chip
      label={currency}
      leading={<Flag country={countryCode} size={size.icon} />}
      onPress={() => router.push('/settings')}
    />
  );
}
