import { type PersonalData, personalDataSchema } from '@/shared/entities/personalData';

const PARTS = Object.keys(personalDataSchema.shape) as (keyof PersonalData)[];

/**
 * Validates the parts that a change touched. The others keep their identity, so nothing that shows
 * them renders again, and a change that changes nothing gives `current` itself.
 */
export function checkChange(
  current: PersonalData,
  changed: PersonalData,
): PersonalData | 'invalid' | 'tooMany' {
  let checked = current;
  for (const part of PARTS) {
    if (changed[part] === current[part]) continue;
    const parsed = personalDataSchema.shape[part].safeParse(changed[part]);
    if (!parsed.success) return parsed.error.issues[0]?.message === 'tooMany' ? 'tooMany' : 'invalid';
    if (JSON.stringify(parsed.data) !== JSON.stringify(current[part])) {
      checked = { ...checked, [part]: parsed.data };
    }
  }
  return checked;
}
