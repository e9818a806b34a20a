import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { Disclaimer } from './Disclaimer';
import { useStyles } from './Screen.styles';
import { type FrameProps, ScreenFrame } from './ScreenFrame';

/** How far the content scrolls before a result card's figure is out of view. */
const FIGURE_OFFSET = 90;

interface ScreenProps extends FrameProps {
  /** Takes the title's place once the result has scrolled away. */
  whenScrolled?: ReactNode;
  /** Every result screen ends with it. */
  disclaimer?: boolean;
  children: ReactNode;
}

/** A scrolling screen, with its children as evenly spaced blocks. Long lists use `ListScreen`. */
export function Screen({ whenScrolled, middle, disclaimer, children, ...frame }: ScreenProps): ReactNode {
  const styles = useStyles();
  const [scrolled, setScrolled] = useState(false);
  return (
    <ScreenFrame middle={scrolled && whenScrolled ? whenScrolled : middle} {...frame}>
      {(scrolling) => (
        <ScrollView
          {...scrolling}
          contentContainerStyle={[styles.content, styles.blocks]}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > FIGURE_OFFSET)}
        >
          {children}
          {disclaimer && <Disclaimer />}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
