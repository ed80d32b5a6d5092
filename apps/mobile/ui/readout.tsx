import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColumnWidth } from './panes';
import { Figure, Text } from './text';
import { themedStyles, useTheme } from './theme';
import { sizes, space } from './tokens';
import { figureWidth, fontSize } from './typography';

interface ReadoutProps {
  /** Which way the money goes, or what the figure is: "You receive". */
  label: string;
  value: string;
  note?: string | undefined;
}

/** The margins of a slip and of the panel, on both sides. */
const MARGINS = 4 * space.lg;

/** The scale's display. The figure shrinks rather than break over two lines. */
export function Readout({ label, value, note }: ReadoutProps): ReactNode {
  const theme = useTheme();
  const room = useColumnWidth() - MARGINS;
  const fitting = Math.floor(room / figureWidth(value, 1));
  const size = Math.min(fontSize('readout', theme.textScale), fitting);
  return (
    <View accessible style={themed(theme).panel}>
      <Text bold tone="onDisplay">
        {label}
      </Text>
      <Figure tone="digits" align="end" style={{ fontSize: size, lineHeight: size * 1.3 }}>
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
