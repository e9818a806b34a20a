import { useDataStore } from '@/shared/stores/useDataStore';
import { type Format, formatFor } from './format';

export function useFormat(): Format {
  return useDataStore(({ data: { settings } }) => formatFor(settings.language, settings.countryCode));
}
