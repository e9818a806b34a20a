import { memo, type ReactNode } from 'react';
import { space, useContentWidth, useTextWidth } from '@/shared/theme';
import { Text } from './Text';

const SIZES = ['figure', 'figureMedium'] as const;

/** An amount's cents with any currency after them. A percentage stays at one size. */
const CENTS = /^(.*\d)([.,]\d{2}[^\d%]*)$/;

/** The large figure of a result card, with quiet decimals. A long one shrinks, then wraps. */
export const MainFigure = memo(function MainFigure({
  name,
  text,
}: {
  name: string;
  text: string;
}): ReactNode {
  const widthOf = useTextWidth();
  const [, whole = text, cents = ''] = CENTS.exec(text) ?? [];
  const room = useContentWidth() - 2 * space.xl - widthOf(cents, 'figureSmall');
  const variant = SIZES.find((candidate) => widthOf(whole, candidate) <= room) ?? 'figureSmall';
  return (
    <Text variant={variant} color="onHero" tabular testID={`result-${name}`}>
      {whole}
      <Text variant="figureSmall" color="onHeroMuted" tabular>
        {cents}
      </Text>
    </Text>
  );
});
