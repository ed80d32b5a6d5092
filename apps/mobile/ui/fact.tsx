import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { themedStyles, useStyles } from './theme';
import { space, type Tone } from './tokens';
import { typeStyle } from './typography';

interface FactProps {
  icon: Glyph;
  tone?: Tone;
  variant?: 'body' | 'caption';
  bold?: boolean;
  children: ReactNode;
}

/** A line of text led by an icon: a time, a place, a distance. */
export function Fact({ icon, tone = 'ink', variant = 'body', ...text }: FactProps): ReactNode {
  const styles = useStyles(themed);
  return (
    <View style={styles.fact}>
      <View style={styles[variant]}>
        <Icon icon={icon} tone={tone} size={variant === 'caption' ? 'small' : 'regular'} />
      </View>
      <Text variant={variant} tone={tone} {...text} />
    </View>
  );
}

const themed = themedStyles(({ textScale }) => ({
  fact: { flexDirection: 'row', gap: space.sm, maxWidth: '100%' },
  body: { height: typeStyle('body', textScale).lineHeight, justifyContent: 'center' },
  caption: { height: typeStyle('caption', textScale).lineHeight, justifyContent: 'center' },
}));
