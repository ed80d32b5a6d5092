import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSpokenAlert } from './announcer';
import { type Glyph, Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { sizes, space } from './tokens';
import { typeStyle } from './typography';

const KINDS = {
  info: { tone: 'carbon', icon: Info, role: 'status' },
  success: { tone: 'green', icon: CircleCheck, role: 'status' },
  warning: { tone: 'red', icon: TriangleAlert, role: 'status' },
  error: { tone: 'red', icon: CircleAlert, role: 'alert' },
} as const;

interface BannerProps {
  /** Nothing is drawn while this is empty. */
  message: string | undefined;
  title?: string | undefined;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function Banner({ message, title, kind = 'info', icon, children }: BannerProps): ReactNode {
  const theme = useTheme();
  const styles = themed(theme);
  const { tone, role, icon: usualIcon } = KINDS[kind];
  useSpokenAlert(kind === 'error' ? message : undefined);
  if (!message) return null;
  return (
    <View role={role} style={[styles.banner, { borderColor: theme.colors[tone] }]}>
      <Row wrap={false} gap="md" align="start" stackWhenCramped>
        <View style={styles.firstLine}>
          <Icon icon={icon ?? usualIcon} tone={tone} />
        </View>
        <Stack gap="none" grow>
          {title ? (
            <Text bold tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </Stack>
      </Row>
      {children}
    </View>
  );
}

const themed = themedStyles(({ colors, textScale }) => ({
  firstLine: {
    height: typeStyle('body', textScale).lineHeight,
    justifyContent: 'center',
    alignItems: 'flex-start',
  },
  banner: {
    gap: space.sm,
    padding: space.md,
    borderWidth: sizes.stroke,
    borderRadius: sizes.corner,
    backgroundColor: colors.paper,
  },
}));
