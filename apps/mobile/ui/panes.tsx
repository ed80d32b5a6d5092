import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ColumnWidth } from './column-width';
import { themedStyles, useTheme } from './theme';
import { space } from './tokens';

interface PanesProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two halves of a `broad` screen: side by side when it is wide, otherwise one after the other. */
export function Panes({ first, second }: PanesProps): ReactNode {
  const styles = themed(useTheme());
  return (
    <ColumnWidth halved>
      <View style={styles.panes}>
        {first ? <View style={styles.pane}>{first}</View> : null}
        <View style={styles.pane}>{second}</View>
      </View>
    </ColumnWidth>
  );
}

const themed = themedStyles(({ wide }) => ({
  panes: wide ? { flexDirection: 'row', gap: space.xl } : { gap: space.lg },
  pane: { gap: space.lg, ...(wide && { flex: 1 }) },
}));
