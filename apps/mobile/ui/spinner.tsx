import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './icon';
import { useTheme } from './theme';
import { type ColorName, sizes } from './tokens';

export function Spinner({ tone = 'ink' }: { tone?: ColorName }): ReactNode {
  const { colors, reducedMotion } = useTheme();
  if (reducedMotion) return <Icon icon={Hourglass} tone={tone} />;
  return <ActivityIndicator aria-hidden size={sizes.icon} color={colors[tone]} />;
}
