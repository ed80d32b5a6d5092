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

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph | undefined;
  /** A second line, shown in the `rows` layout. */
  hint?: string | undefined;
  disabled?: boolean | undefined;
}

interface GroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  /** Chips for short labels; rows for sentences. */
  layout?: 'chips' | 'rows';
}

const MARKS = {
  radio: { on: CircleCheck, off: Circle },
  checkbox: { on: SquareCheck, off: Square },
};

function OptionRow(props: Selectable & Omit<Option<unknown>, 'value'>): ReactNode {
  const theme = useTheme();
  const { option, chosen, off } = selectionStyles(theme);
  const { label, hint, icon, selected, disabled, role = 'checkbox' } = props;
  const tone = selected ? 'onDigits' : 'ink';
  return (
    <Touchable
      {...selectionProps(props)}
      style={[option, styles.row, disabled && off, selected && chosen]}
    >
      <Icon icon={MARKS[role][selected ? 'on' : 'off']} tone={tone} />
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

interface OptionsProps<Value> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly Value[];
  onPick: (value: Value) => void;
}

function Options<Value>({
  options,
  layout = 'chips',
  role,
  chosen,
  onPick,
  ...field
}: OptionsProps<Value>): ReactNode {
  const [Group, Item] = layout === 'chips' ? [Row, Chip] : [Stack, OptionRow];
  return (
    <Field {...field}>
      <Group gap="sm" role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={field.label}>
        {options.map(({ value, ...option }) => (
          <Item
            key={String(value)}
            {...option}
            role={role}
            selected={chosen.includes(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </Group>
    </Field>
  );
}

interface ChoiceProps<Value> extends GroupProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few. */
export function Choice<Value extends string | number | boolean>({
  value,
  onChange,
  ...group
}: ChoiceProps<Value>): ReactNode {
  const chosen = value === undefined ? [] : [value];
  return <Options {...group} role="radio" chosen={chosen} onPick={onChange} />;
}

interface MultiChoiceProps<Value> extends GroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Any of a few. */
export function MultiChoice<Value extends string | number>({
  values,
  onChange,
  ...group
}: MultiChoiceProps<Value>): ReactNode {
  const toggle = (value: Value) =>
    onChange(values.includes(value) ? values.filter((kept) => kept !== value) : [...values, value]);
  return <Options {...group} role="checkbox" chosen={values} onPick={toggle} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
