import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { sizes, space, type Tone } from './tokens';

interface StampProps {
  label: string;
  icon: Glyph;
  /** Red: your turn. Carbon: waiting. Green: done. Faded: over. */
  tone: Tone;
}

// Letter spacing would break the joins of Arabic and the clusters of Thai and Devanagari.
const LATIN = /^[ -ɏ’]+$/;

export function Stamp({ label, icon, tone }: StampProps): ReactNode {
  const theme = useTheme();
  const styles = themed(theme);
  const inked = { borderColor: theme.colors[tone] };
  const capitals = LATIN.test(label) && !theme.cramped;
  return (
    <View style={styles.place}>
      <View style={[styles.outer, inked]}>
        <View style={[styles.inner, inked]}>
          <Icon icon={icon} tone={tone} size="small" />
          <Text variant="caption" bold tone={tone} style={capitals && styles.capitals}>
            {label}
          </Text>
        </View>
      </View>
    </View>
  );
}

const themed = themedStyles(({ rtl }) => ({
  place: { flexDirection: 'row', maxWidth: '100%', padding: 1 },
  outer: {
    flexShrink: 1,
    padding: 1.5,
    borderWidth: sizes.stroke,
    borderRadius: sizes.corner + 1,
    transform: [{ rotate: rtl ? '2deg' : '-2deg' }],
  },
  inner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 2,
  },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.8 },
}));
