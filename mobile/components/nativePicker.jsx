/** Opens the phone's own calendar or clock: a dialog on Android, and a sheet on iOS. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useColors } from '../hooks/theme';
import { openModal } from '../stores/modals';
import { Button } from './Button';
import { Sheet } from './Sheet';

function PickerSheet({ title, picker, onChoose, close }) {
  const [date, setDate] = useState(picker.value);
  const colors = useColors();

  function choose() {
    onChoose(date);
    close();
  }

  return (
    <Sheet title={title} footer={<Button title="Done" onPress={choose} />}>
      <DateTimePicker
        {...picker}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        accentColor={colors.leaf}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, chosen) => setDate(chosen)}
      />
    </Sheet>
  );
}

/** `picker` is the library's `mode`, `value` and bounds. `onChoose` is given a Date. */
export function openNativePicker({ title, onChoose, ...picker }) {
  if (Platform.OS === 'ios') return openModal(PickerSheet, { title, picker, onChoose });
  DateTimePickerAndroid.open({
    ...picker,
    firstDayOfWeek: 1,
    onValueChange: (_event, date) => onChoose(date),
  });
}
