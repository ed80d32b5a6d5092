import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { themedStyles, useStyles } from './theme';
import { sizes } from './tokens';
import { typeStyle } from './typography';

/** A person's initial on a brass tag. It is decoration: show the name beside it. */
export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const styles = useStyles(themed);
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.tag, large && styles.large]}>
      <Text bold tone="onDigits" style={typeStyle(large ? 'title' : 'heading', 1)}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const themed = themedStyles(({ colors }) => ({
  tag: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    borderWidth: sizes.stroke,
    borderColor: colors.onDigits,
    backgroundColor: colors.digits,
  },
  large: { width: 64, height: 64 },
}));
