import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '@/ui/text';
import { useStyles, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { themedBox } from './box';
import { toDate, toReading } from './reading';
import type { DateTimeInputProps } from './types';

export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, value, shown, min, max } = props;
  const { scheme } = useTheme();
  const { box } = useStyles(themedBox);
  const limit = (date?: string) => (mode === 'date' && date ? toDate(mode, date) : undefined);
  const picker = {
    mode,
    value: toDate(mode, value),
    minimumDate: limit(min),
    maximumDate: limit(max),
    onValueChange: (_event: unknown, date: Date) => props.onChange(toReading(mode, date)),
  };
  if (Platform.OS === 'android') {
    return (
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={() => DateTimePickerAndroid.open(picker)}
        style={box}
      >
        <Text>{shown}</Text>
      </Touchable>
    );
  }
  return (
    <View style={box}>
      <DateTimePicker
        {...picker}
        display="compact"
        locale={props.language}
        themeVariant={scheme}
        accessibilityLabel={label}
      />
    </View>
  );
}
