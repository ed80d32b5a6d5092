import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColumnWidth } from './column-width';
import { Text } from './text';
import { useTheme } from './theme';
import { type Space, space } from './tokens';

const ALIGN = { start: 'flex-start', center: 'center', fill: 'stretch' } as const;
const JUSTIFY = {
  start: 'flex-start',
  center: 'center',
  between: 'space-between',
} as const;

interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Takes the free space of its row, or of the screen. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Stack({
  gap = 'md',
  align = 'fill',
  justify = 'start',
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  const flow = { gap: space[gap], alignItems: ALIGN[align], justifyContent: JUSTIFY[justify] };
  return <View {...rest} style={[styles.stack, flow, grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  /** `false` keeps one line, as for a picture beside a `grow` child. */
  wrap?: boolean;
  /** Becomes a Stack when the text is too large for the screen. */
  stackWhenCramped?: boolean;
}

/** Children from start to end, wrapping when they run out of room. */
export function Row({ wrap = true, stackWhenCramped, style, ...rest }: RowProps): ReactNode {
  const { cramped } = useTheme();
  if (stackWhenCramped && cramped) return <Stack gap="sm" {...rest} align="fill" style={style} />;
  return (
    <Stack gap="sm" align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

/** Children side by side in equal widths, or stacked when the text is too large for that. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { cramped } = useTheme();
  return (
    <View style={[styles.columns, !cramped && styles.row]}>
      {Children.map(children, (child) =>
        child ? <View style={!cramped && styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const CELL_WIDTH = 104;

interface GridProps {
  /** Names the group for a screen reader. */
  label?: string;
  /** Cells of photos keep their size when the text grows. */
  of?: 'tiles' | 'photos';
  /** A full line under the cells, such as "Show more". */
  footer?: ReactNode;
  children: ReactNode;
}

/** Equal cells, as many to a line as fit. */
export function Grid({ label, of = 'tiles', footer, children }: GridProps): ReactNode {
  const { textScale } = useTheme();
  const room = useColumnWidth();
  const count = Math.max(1, Math.floor(room / (CELL_WIDTH * (of === 'tiles' ? textScale : 1))));
  const cell = [styles.cell, { width: `${Math.floor(10_000 / count) / 100}%` as const }];
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {Children.map(children, (child) => (child ? <View style={cell}>{child}</View> : null))}
      {footer ? <View style={[styles.cell, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A quiet button beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Row justify="between">
        <Text variant="heading">{title}</Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  stack: { maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  columns: { gap: space.md },
  column: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  footer: { width: '100%' },
});
