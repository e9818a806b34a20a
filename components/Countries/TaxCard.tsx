import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { useStyles } from '@/components/ui/Card.styles';
import { Disclosure } from '@/components/ui/Disclosure';
import { IconTile } from '@/components/ui/IconTile';
import { Inline, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SourceLink } from '@/components/ui/SourceLink';
import { Caption, Text } from '@/components/ui/Text';
import { countriesAsOf, type CountryProfile, type SourcedFigure, sourcesOf } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import { ratesText } from './profileSummary';

interface TaxCardProps {
  profile: CountryProfile;
  /** Those that the card shows, the main one first. */
  figures: readonly [SourcedFigure, ...SourcedFigure[]];
  icon: LucideIcon;
  title: string;
  subtitle: string | undefined;
  children: ReactNode;
}

/** One tax of a country: its figures, the changes enacted for them, and their sources. */
export function TaxCard({ profile, figures, icon, title, subtitle, children }: TaxCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const changes = profile.upcoming.filter(({ field }) => figures.includes(field));
  const { confidence } = profile.evidence[figures[0]];
  const [mainSource, ...moreSources] = sourcesOf({ profile, figures }).map((source) => (
    <SourceLink
      key={source.url}
      url={source.url}
      label={source.name}
      detail={source.date ? `${source.title} · ${format.date(source.date)}` : source.title}
    />
  ));
  return (
    <RowGroup testID={`card-${figures[0]}`}>
      <View style={styles.padded}>
        <Inline gap="md">
          <IconTile icon={icon} />
          <Stack gap="none" grow>
            <Text weight="semibold" role="heading" aria-level={3}>
              {title}
            </Text>
            <Caption>{subtitle}</Caption>
          </Stack>
        </Inline>
        {children}
        {changes.map(({ field, from, value }) => (
          <Notice
            key={field + from}
            tone="gold"
            testID="upcoming"
            message={t('countries.upcoming', {
              figure: t(`countries.figures.${field}`),
              date: format.date(from),
              rate: ratesText(value, t, format),
            })}
          />
        ))}
      </View>
      <View style={styles.padded}>
        {mainSource}
        <Caption>{t(`countries.confidence.${confidence}`, { date: format.date(countriesAsOf) })}</Caption>
      </View>
      {moreSources.length > 0 && (
        <Disclosure
          title={t('countries.moreSources')}
          value={format.number(moreSources.length)}
          testID="more-sources"
        >
          {moreSources}
        </Disclosure>
      )}
    </RowGroup>
  );
}
