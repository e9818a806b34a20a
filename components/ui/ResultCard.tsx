import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroCard, HeroRule } from './HeroCard';
import { useStyles } from './HeroCard.styles';
import { Columns, Inline } from './Layout';
import { MainFigure } from './MainFigure';
import { type Figure, Stat } from './Stat';
import { Text } from './Text';
import { LIVE_REGION, useAnnouncement } from './useAnnouncement';

export interface ResultCardProps {
  main: Figure;
  /** Second results, two to a line under a rule. */
  details?: readonly Figure[];
  /** A line under the main figure. Nested `Text` can give parts of it their own test ids. */
  note?: ReactNode;
  badge?: ReactNode;
  /** Takes the main figure's place while it has no text. */
  prompt?: string;
}

export function ResultCard({ main, details = [], note, badge, prompt = '–' }: ResultCardProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(`${main.label}: ${main.text ?? prompt}`);
  const label = (
    <Text variant="label" weight="medium" color="heroGold">
      {main.label}
    </Text>
  );
  return (
    <HeroCard testID="hero">
      {badge ? (
        <Inline justify="space-between" wrap>
          {label}
          {badge}
        </Inline>
      ) : (
        label
      )}
      <View aria-live={LIVE_REGION} aria-atomic style={styles.figure}>
        {main.text ? (
          <MainFigure name={main.name} text={main.text} />
        ) : (
          <Text variant="value" weight="medium" color="onHero" testID="prompt">
            {prompt}
          </Text>
        )}
      </View>
      {note ? (
        <Text variant="label" color="onHeroMuted">
          {note}
        </Text>
      ) : null}
      {details.length > 0 && (
        <>
          <HeroRule />
          <Columns minWidth="content" gap="md">
            {details.map((figure, place) => (
              <Stat key={place} onHero {...figure} />
            ))}
          </Columns>
        </>
      )}
    </HeroCard>
  );
}
