import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { themedStyles, useStyles } from './theme';
import { sizes, space } from './tokens';

interface BubbleProps {
  text: string;
  /** Who wrote it and when. */
  note: string;
  mine: boolean;
  /** An IconButton beside the bubble. */
  action?: ReactNode;
}

/** One message of a chat. */
export function Bubble({ text, note, mine, action }: BubbleProps): ReactNode {
  const styles = useStyles(themed);
  return (
    <View style={[styles.line, mine && styles.myLine]}>
      <View accessible style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
        <Text tone={mine ? 'paper' : 'ink'}>{text}</Text>
        <Text variant="caption" tone={mine ? 'ground' : 'faded'} align="end">
          {note}
        </Text>
      </View>
      {action}
    </View>
  );
}

const themed = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  myLine: { justifyContent: 'flex-end', paddingStart: space.xxl },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: sizes.corner * 3,
  },
  mine: { backgroundColor: colors.ink, borderBottomEndRadius: 0 },
  theirs: { backgroundColor: colors.paper, borderBottomStartRadius: 0 },
}));
