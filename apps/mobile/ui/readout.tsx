import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure, Text } from './text';
import { themedStyles, useStyles } from './theme';
import { sizes, space } from './tokens';

interface ReadoutProps {
  /** Which way the money goes, or what the figure is: "You receive". */
  label: string;
  value: string;
  note?: string | undefined;
}

/** The scale's display. */
export function Readout({ label, value, note }: ReadoutProps): ReactNode {
  const styles = useStyles(themed);
  return (
    <View accessible style={styles.panel}>
      <Text bold tone="onDisplay">
        {label}
      </Text>
      <Figure variant="readout" tone="digits" align="end">
        {value}
      </Figure>
      {note ? (
        <Text variant="caption" tone="onDisplay" align="end">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const themed = themedStyles(({ colors }) => ({
  panel: {
    backgroundColor: colors.display,
    borderColor: colors.rule,
    borderWidth: sizes.stroke,
    borderRadius: sizes.corner * 2,
    paddingHorizontal: space.lg - sizes.stroke,
    paddingVertical: space.md,
  },
}));
