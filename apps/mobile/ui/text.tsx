import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColumnWidth } from './column-width';
import { themedStyles, useTheme } from './theme';
import { type ColorName, space, type TextVariant } from './tokens';
import { alignTo, figureStyle, figureWidth, fontSize, typeStyle } from './typography';

interface TextProps extends NativeTextProps {
  /** `title` and `heading` are headings to a screen reader, unless `plain`. */
  variant?: TextVariant;
  tone?: ColorName;
  bold?: boolean;
  struck?: boolean;
  plain?: boolean;
  align?: 'start' | 'center' | 'end';
  /** Takes the free space of its row. */
  grow?: boolean;
}

const HEADINGS: Partial<Record<TextVariant, object>> = {
  title: { role: 'heading', 'aria-level': 1 },
  heading: { role: 'heading', 'aria-level': 2 },
};

export function Text({
  variant = 'body',
  tone = 'ink',
  align = 'start',
  bold,
  struck,
  plain,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  const theme = useTheme();
  const styles = themed(theme);
  return (
    <NativeText
      // The theme has already applied the phone's font scale.
      allowFontScaling={false}
      {...(plain ? undefined : HEADINGS[variant])}
      {...rest}
      style={[
        styles[variant],
        styles[align],
        bold && styles.bold,
        struck && styles.struck,
        grow && styles.grow,
        { color: theme.colors[tone] },
        style,
      ]}
    />
  );
}

/**
 * Money, weights, times and codes, in the ticket's typewriter face. A figure that is wider than its
 * slip shrinks rather than break over two lines.
 */
export function Figure({ style, ...rest }: TextProps): ReactNode {
  const { variant = 'body', children } = rest;
  const size = fontSize(variant, useTheme().textScale);
  // A readout has its panel's margins as well as the slip's.
  const room = useColumnWidth() - (variant === 'readout' ? 4 : 2) * space.lg;
  const words = typeof children === 'string' ? children.split(' ') : [];
  const widest = Math.max(0, ...words.map((word) => figureWidth(word, size)));
  const shrunk = widest > room && { fontSize: Math.floor((size * room) / widest) };
  return <Text plain {...rest} style={[figureStyle, shrunk, style]} />;
}

/** A quiet second line; nothing while `text` is empty. */
export function Hint({ text }: { text: string | undefined }): ReactNode {
  return text ? (
    <Text variant="caption" tone="faded">
      {text}
    </Text>
  ) : null;
}

/** Text wraps, if need be within a word, rather than push out of its row. */
const FITTING = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;

const themed = themedStyles((theme) => ({
  caption: typeStyle('caption', theme.textScale),
  body: typeStyle('body', theme.textScale),
  heading: { ...typeStyle('heading', theme.textScale), fontWeight: '700' },
  title: { ...typeStyle('title', theme.textScale), fontWeight: '800' },
  readout: typeStyle('readout', theme.textScale),
  start: { ...alignTo('start', theme), ...FITTING },
  end: { ...alignTo('end', theme), ...FITTING },
  center: { textAlign: 'center', ...FITTING },
  bold: { fontWeight: '700' },
  struck: { textDecorationLine: 'line-through' },
  grow: { flex: 1 },
}));
