/** Opens the phone's own calendar: a dialog on Android, and a sheet on iOS. */
import { dateToDay, dayToDate } from '@quarterjar/rules/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useColors } from '../hooks/theme';
import { openModal } from '../stores/modals';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Tap } from './Tap';

function CalendarSheet({ title, value, bounds, onChoose, close }) {
  const [date, setDate] = useState(value);
  const colors = useColors();

  function choose() {
    onChoose(date);
    close();
  }

  return (
    <Sheet title={title} footer={<Button title="Done" onPress={choose} />}>
      <DateTimePicker
        {...bounds}
        mode="date"
        display="inline"
        value={date}
        accentColor={colors.leaf}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, chosen) => setDate(chosen)}
      />
    </Sheet>
  );
}

export function DayPicker({ label, text, value: day, min, max, onChange, children }) {
  function open() {
    const value = dayToDate(day || min || dateToDay(new Date()));
    const bounds = { minimumDate: min && dayToDate(min), maximumDate: max && dayToDate(max) };
    const onChoose = (date) => onChange(dateToDay(date));

    if (Platform.OS === 'ios')
      return openModal(CalendarSheet, { title: label, value, bounds, onChoose });
    DateTimePickerAndroid.open({
      ...bounds,
      value,
      mode: 'date',
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => onChoose(date),
    });
  }

  return (
    <Tap label={`${label}: ${text}`} onPress={open}>
      {children(false)}
    </Tap>
  );
}
