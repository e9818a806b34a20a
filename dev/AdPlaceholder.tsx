import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import type { Language } from '@/shared/i18n/languages';
import { useSettings } from '@/shared/stores/settings';
import { BANNER, useStyles } from './AdPlaceholder.styles';

/** Kept out of the app's texts, which ship. */
const AD: Record<Language, string> = {
  en: 'Ad',
  ro: 'Reclamă',
  it: 'Pubblicità',
  de: 'Anzeige',
  fr: 'Publicité',
  es: 'Anuncio',
};

export function AdPlaceholder(): ReactNode {
  const styles = useStyles();
  const { language } = useSettings();
  return (
    <Inline justify="center" style={styles.banner}>
      <Badge label={AD[language]} />
      <Caption>{`${BANNER.width} × ${BANNER.height}`}</Caption>
    </Inline>
  );
}
