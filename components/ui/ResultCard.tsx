import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroCard, HeroRule } from './HeroCard';
import { useStyles } from './HeroCard.styles';
import { Columns, Inline } from './Layout';
import { MainFigure } from './MainFigure';
import { type Figure, Stat } from './Stat';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface ResultCardProps {
  main: Figure;
  /** Second results, two to a line under a rule. */
  details?: readonly Figure[];
  /** Small results in a line under the main figure. Those without a text are left out. */
  asides?: readonly Figure[];
  /** A sentence under the main figure. */
  note?: string | null;
  badge?: ReactNode;
  /** Takes the main figure's place while it has no text. */
  prompt?: string;
}

function Aside({ name, label, text }: Figure): ReactNode {
  return (
    <Text variant="label" color="onHeroMuted">
      {label}{' '}
      <Text variant="label" weight="semibold" color="onHero" testID={`result-${name}`}>
        {text}
      </Text>
    </Text>
  );
}

export function ResultCard({
  main,
  details = [],
  asides = [],
  note,
  badge,
  prompt = '–',
}: ResultCardProps): ReactNode {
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
      <View role="status" style={styles.figure}>
        {main.text ? (
          <MainFigure name={main.name} text={main.text} />
        ) : (
          <Text variant="value" weight="medium" color="onHero" testID="prompt">
            {prompt}
          </Text>
        )}
      </View>
      <View style={styles.asides}>
        {asides.map((figure) => figure.text && <Aside key={figure.name} {...figure} />)}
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
