import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { themedStyles, useStyles } from './theme';
import { sizes, space } from './tokens';

interface BubbleProps {
  text: string | undefined;
  /** A photo, in place of the text. */
  picture?: ReactNode;
  /** Who wrote it and when. */
  note: string;
  mine: boolean;
  /** The server does not have it, so it is drawn in outline. */
  unsent?: boolean;
  /** An IconButton beside the bubble. */
  action?: ReactNode;
}

/** One message of a chat. */
export function Bubble({ text, picture, note, mine, unsent, action }: BubbleProps): ReactNode {
  const styles = useStyles(themed);
  const isDark = mine && !unsent;
  return (
    <View style={[styles.line, mine && styles.myLine]}>
      <View
        accessible={!picture}
        style={[styles.bubble, mine ? styles.mine : styles.theirs, unsent && styles.unsent]}
      >
        {picture ? (
          <View style={styles.picture}>{picture}</View>
        ) : (
          <Text tone={isDark ? 'paper' : 'ink'}>{text}</Text>
        )}
        <Text variant="caption" tone={isDark ? 'ground' : 'faded'} align="end">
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
  unsent: {
    backgroundColor: colors.paper,
    borderWidth: sizes.stroke,
    borderStyle: 'dashed',
    borderColor: colors.rule,
  },
  picture: { width: 180, maxWidth: '100%', marginVertical: space.xs },
}));
