import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Figure, Text } from './text';
import { themedStyles, useStyles } from './theme';
import { sizes, space } from './tokens';

interface Bar {
  key: string;
  label: string;
  value: number;
  /** The value as people read it: "12 kg". */
  figure: string;
  leading?: ReactNode;
}

/** Bars that lie down, each with its label and figure in words, so any text size can read them. */
export function BarChart({ label, bars }: { label: string; bars: readonly Bar[] }): ReactNode {
  const styles = useStyles(themed);
  const longest = Math.max(...bars.map((bar) => bar.value));
  return (
    <View role="list" aria-label={label} style={styles.chart}>
      {bars.map((bar) => (
        <View key={bar.key} accessible role="listitem" style={styles.entry}>
          {bar.leading}
          <View style={styles.plot}>
            <Row justify="between" gap="xs">
              <Text variant="caption">{bar.label}</Text>
              <Figure variant="caption">{bar.figure}</Figure>
            </Row>
            <View style={styles.track}>
              {bar.value > 0 && (
                <View style={[styles.bar, { width: `${(100 * bar.value) / longest}%` }]} />
              )}
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const themed = themedStyles(({ colors }) => ({
  chart: { gap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  plot: { flex: 1, gap: space.xs },
  track: { height: 16, backgroundColor: colors.ground },
  bar: {
    height: '100%',
    minWidth: 6,
    borderWidth: sizes.stroke,
    borderColor: colors.ink,
    backgroundColor: colors.digits,
  },
}));
