import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, type Selectable, selectionProps, selectionStyles } from './chip';
import { Field, type FieldProps } from './field';
import { type Glyph, Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { space } from './tokens';
import { Touchable } from './touchable';

interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph | undefined;
  /** A second line, shown in the `rows` layout. */
  hint?: string | undefined;
}

interface ChoiceProps<Value> extends FieldProps {
  value: Value | undefined;
  onChange: (value: Value) => void;
  options: readonly Option<Value>[];
  /** Chips for short labels; rows for sentences. */
  layout?: 'chips' | 'rows';
}

function OptionRow(props: Selectable & Omit<Option<unknown>, 'value'>): ReactNode {
  const theme = useTheme();
  const { option, chosen } = selectionStyles(theme);
  const { label, hint, icon, selected, role } = props;
  const [off, on] = role === 'radio' ? [Circle, CircleCheck] : [Square, SquareCheck];
  const tone = selected ? 'onDigits' : 'ink';
  return (
    <Touchable {...selectionProps(props)} style={[option, styles.row, selected && chosen]}>
      <Icon icon={selected ? on : off} tone={tone} />
      <Stack gap="none" grow>
        <Text tone={tone} bold={selected || Boolean(hint)}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" tone={selected ? tone : 'faded'}>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {icon && !theme.cramped && <Icon icon={icon} tone={tone} size={hint ? 'large' : 'regular'} />}
    </Touchable>
  );
}

/** One of a few. */
export function Choice<Value extends string | number | boolean>({
  options,
  layout = 'chips',
  value: chosen,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactNode {
  const [Group, Item] = layout === 'chips' ? [Row, Chip] : [Stack, OptionRow];
  return (
    <Field {...field}>
      <Group gap="sm" role="radiogroup" aria-label={field.label}>
        {options.map(({ value, ...option }) => (
          <Item
            key={String(value)}
            {...option}
            role="radio"
            selected={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </Group>
    </Field>
  );
}

interface ChecklistProps<Value> extends FieldProps {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  options: readonly Option<Value>[];
}

/** Any number of a few sentences. */
export function Checklist<Value extends string>({
  options,
  value: ticked,
  onChange,
  ...field
}: ChecklistProps<Value>): ReactNode {
  const toggle = (value: Value) =>
    onChange(ticked.includes(value) ? ticked.filter((each) => each !== value) : [...ticked, value]);
  return (
    <Field {...field}>
      <Stack gap="sm" role="group" aria-label={field.label}>
        {options.map(({ value, ...option }) => (
          <OptionRow
            key={value}
            {...option}
            selected={ticked.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
