import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Selectable, selectionProps, selectionStyles } from './chip';
import { Icon } from './icon';
import { Text } from './text';
import { themedStyles, useStyles } from './theme';
import { space } from './tokens';
import { Touchable } from './touchable';

interface TileProps extends Selectable {
  picture: ReactNode;
  /** A second line, such as a guide price. */
  caption?: string | undefined;
}

/** A picture to tap. Tiles stand in a `Grid`. */
export function Tile(props: TileProps): ReactNode {
  const { option, chosen, off } = useStyles(selectionStyles);
  const styles = useStyles(themed);
  const { label, picture, caption, selected, disabled } = props;
  return (
    <Touchable
      {...selectionProps(props)}
      style={[option, styles.tile, disabled && off, selected && chosen]}
    >
      {picture}
      <Text variant="caption" bold align="center" tone={selected ? 'onDigits' : 'ink'}>
        {label}
      </Text>
      {caption ? (
        <Text variant="caption" align="center" tone={selected ? 'onDigits' : 'faded'}>
          {caption}
        </Text>
      ) : null}
      {selected && (
        <View style={styles.tick}>
          <Icon icon={Check} tone="digits" size="small" />
        </View>
      )}
    </Touchable>
  );
}

const themed = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
  },
  tick: { position: 'absolute', top: 0, end: 0, padding: 3, backgroundColor: colors.onDigits },
}));
