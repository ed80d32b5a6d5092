import { createContext, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme';
import { sizes, space } from './tokens';

const Width = createContext<number>(sizes.column);

/** About how wide a slip is here, for parts that must choose a size before they are laid out. */
export function useColumnWidth(): number {
  return useContext(Width);
}

interface ColumnWidthProps {
  /** On a wide screen, what is beneath stands in one of two panes. */
  halved?: boolean;
  children: ReactNode;
}

export function ColumnWidth({ halved, children }: ColumnWidthProps): ReactNode {
  const { wide, cramped, textScale } = useTheme();
  const { width } = useWindowDimensions();
  const margins = 2 * (cramped ? space.md : space.lg);
  const whole = Math.min(width, sizes.column * textScale) - margins;
  const both = Math.min(width - sizes.rail * textScale, sizes.twoColumns) - margins - space.xl;
  return <Width value={halved && wide ? both / 2 : whole}>{children}</Width>;
}
