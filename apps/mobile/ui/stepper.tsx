import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from './announcer';
import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { Row } from './layout';
import { Figure } from './text';

interface StepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  /** The values to step through, rising. `value` may lie between two of them. */
  steps: readonly number[];
  format: (value: number) => string;
}

/** A figure between a minus and a plus. The buttons are named "Less: <label>" and "More: <label>". */
export function Stepper({ value, onChange, steps, format, ...field }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const less = steps.findLast((step) => step < value);
  const more = steps.find((step) => step > value);
  const stepTo = (next: number | undefined) => ({
    disabled: next === undefined,
    onPress() {
      if (next === undefined) return;
      onChange(next);
      announce(format(next));
    },
  });
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} wrap={false}>
        <IconButton
          repeats
          icon={Minus}
          label={t('less', { label: field.label })}
          {...stepTo(less)}
        />
        <Figure variant="heading" align="center" grow>
          {format(value)}
        </Figure>
        <IconButton
          repeats
          icon={Plus}
          label={t('more', { label: field.label })}
          {...stepTo(more)}
        />
      </Row>
    </Field>
  );
}
