import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { themedStyles, useStyles } from '@/ui/theme';
import { sizes, space } from '@/ui/tokens';

/** The credits of a style's data. They can run to many lines, so they open from a button. */
export function SourceCredits({ credits }: { credits: string }): ReactNode {
  const styles = useStyles(themed);
  const [open, setOpen] = useState(false);
  return (
    <>
      {open && (
        <ScrollView nestedScrollEnabled style={styles.sheet} contentContainerStyle={styles.words}>
          <Text variant="caption">{credits}</Text>
        </ScrollView>
      )}
      <View style={styles.corner}>
        <IconButton label={credits} icon={Info} onPress={() => setOpen(!open)} />
      </View>
    </>
  );
}

const themed = themedStyles(({ colors }) => ({
  corner: { position: 'absolute', bottom: space.sm, end: space.sm },
  sheet: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    end: sizes.target + space.lg,
    maxHeight: '100%',
    borderTopEndRadius: sizes.corner,
    backgroundColor: colors.paper,
  },
  words: { padding: space.sm },
}));
