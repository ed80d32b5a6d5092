import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStyles, useTheme } from '@/ui/theme';
import { fontSizes, sizes } from '@/ui/tokens';
import { themedBox } from './box';
import type { DateTimeInputProps } from './types';

/** A browser's date field cannot wrap, and any larger it overflows a small phone. */
const MAX_TEXT_SCALE = 1.5;

export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, value, min, max, onChange } = props;
  const { scheme, colors, textScale } = useTheme();
  const { box } = useStyles(themedBox);
  // A half-typed field reads as empty. It is left alone until it is whole, or the person leaves it.
  const [incomplete, setIncomplete] = useState(false);
  return (
    <View style={box}>
      <input
        type={mode}
        aria-label={label}
        lang={props.language}
        required
        value={incomplete ? '' : value}
        {...(mode === 'date' && { min, max })}
        onChange={({ target }) => {
          setIncomplete(target.value === '');
          if (target.value) onChange(target.value);
        }}
        onBlur={() => setIncomplete(false)}
        style={{
          width: '100%',
          minHeight: sizes.target,
          padding: 0,
          border: 0,
          background: 'none',
          color: colors.ink,
          colorScheme: scheme,
          font: `${fontSizes.body * Math.min(textScale, MAX_TEXT_SCALE)}px system-ui, sans-serif`,
        }}
      />
    </View>
  );
}
