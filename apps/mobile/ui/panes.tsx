import { createContext, type ReactNode, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles, useTheme } from './theme';
import { sizes, space } from './tokens';

const InPane = createContext(false);

/** About how wide a slip is here, for parts that must choose a size before they are laid out. */
export function useColumnWidth(): number {
  const { wide, cramped, textScale } = useTheme();
  const { width } = useWindowDimensions();
  const margins = 2 * (cramped ? space.md : space.lg);
  if (useContext(InPane) && wide) {
    return (Math.min(width - sizes.rail * textScale, sizes.twoColumns) - margins - space.xl) / 2;
  }
  return Math.min(width, sizes.column * textScale) - margins;
}

interface PanesProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two halves of a `broad` screen: side by side when it is wide, otherwise one after the other. */
export function Panes({ first, second }: PanesProps): ReactNode {
  const styles = themed(useTheme());
  return (
    <InPane value>
      <View style={styles.panes}>
        {first ? <View style={styles.pane}>{first}</View> : null}
        <View style={styles.pane}>{second}</View>
      </View>
    </InPane>
  );
}

const themed = themedStyles(({ wide }) => ({
  panes: wide ? { flexDirection: 'row', gap: space.xl } : { gap: space.lg },
  pane: { gap: space.lg, ...(wide && { flex: 1 }) },
}));
