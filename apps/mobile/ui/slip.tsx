import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Glyph, Icon } from './icon';
import { Figure, Hint, Text } from './text';
import { themedStyles, useStyles, useTheme } from './theme';
import { type Space, sizes, space, type Tone } from './tokens';
import { Touchable } from './touchable';

const TOOTH = 6;
const TEETH = `l${TOOTH} ${TOOTH}l${TOOTH} -${TOOTH}`.repeat(sizes.twoColumns / TOOTH / 2 + 1);
const TORN_EDGE = `M0 0v1${TEETH}v-1z`;

interface SlipProps {
  /** Makes the whole slip one button, so it must hold no other. */
  onPress?: (() => void) | undefined;
  accessibilityLabel?: string | undefined;
  gap?: Space;
  children: ReactNode;
}

/** A ticket of paper with a torn lower edge. */
export function Slip({ onPress, accessibilityLabel, gap = 'md', children }: SlipProps): ReactNode {
  const theme = useTheme();
  const styles = themed(theme);
  const ticket = (
    <>
      <View style={[styles.paper, { gap: space[gap] }]}>{children}</View>
      <Svg aria-hidden width="100%" height={TOOTH + 1} style={styles.edge}>
        <Path d={TORN_EDGE} fill={theme.colors.paper} />
      </Svg>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      {ticket}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} role={accessibilityLabel ? 'group' : undefined}>
      {ticket}
    </View>
  );
}

/** A dashed line across a slip. */
export function Rule(): ReactNode {
  const styles = useStyles(themed);
  return (
    <View style={styles.rule}>
      <View style={styles.dashes} />
    </View>
  );
}

interface LeaderRowProps {
  label: string;
  /** A figure, already formatted. */
  value: string;
  /** A second line, such as "21 kg × 10.00". */
  detail?: string | undefined;
  /** A total: larger and bold. */
  strong?: boolean;
  tone?: Tone | undefined;
  /** A small picture before the label. */
  leading?: ReactNode;
  /** In place of a picture; left out when the text is very large. */
  icon?: Glyph;
  /** Notes beneath the detail. */
  children?: ReactNode;
}

/** A label, a dotted leader and a figure. */
export function LeaderRow({
  label,
  value,
  detail,
  strong = false,
  tone = 'ink',
  leading,
  icon,
  children,
}: LeaderRowProps): ReactNode {
  const theme = useTheme();
  const styles = themed(theme);
  const variant = strong ? 'heading' : 'body';
  return (
    <View accessible style={styles.entry}>
      {leading && <View style={styles.leading}>{leading}</View>}
      {icon && !theme.cramped && <Icon icon={icon} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text plain variant={variant}>
            {label}
          </Text>
          <View style={styles.figure}>
            <View style={styles.leader}>
              <View style={styles.dots} />
            </View>
            <Figure variant={variant} tone={tone}>
              {value}
            </Figure>
          </View>
        </View>
        <Hint text={detail} />
        {children}
      </View>
    </View>
  );
}

// iOS dashes a border only when all four sides have it, so a line is the top of a clipped box.
const themed = themedStyles(({ colors, cramped, textScale }) => ({
  paper: { flexGrow: 1, backgroundColor: colors.paper, padding: cramped ? space.md : space.lg },
  edge: { marginTop: -1 },
  rule: { height: 1, overflow: 'hidden' },
  dashes: { height: 8, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.rule },
  entry: { flexDirection: cramped ? 'column' : 'row', columnGap: space.md },
  leading: { alignSelf: 'flex-start' },
  lines: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.xs },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
  },
  leader: { flex: 1, height: 2, marginBottom: 6 * textScale, overflow: 'hidden' },
  dots: { height: 8, borderWidth: 2, borderStyle: 'dotted', borderColor: colors.rule },
}));
