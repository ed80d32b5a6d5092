import type * as Library from '@react-native-community/datetimepicker';
import { View } from 'react-native';
import { phone } from '../state';

export const DateTimePickerAndroid: Pick<typeof Library.DateTimePickerAndroid, 'open'> = {
  open(dialog) {
    phone.dateDialog = dialog;
  },
};

const DateTimePicker: typeof Library.default = (props) => <View accessible {...props} />;

export default DateTimePicker;
