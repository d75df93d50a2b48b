import { dateToDay, dayToDate } from '@quarterjar/rules/days';
import { openNativePicker } from './nativePicker';
import { Tap } from './Tap';

export function DayPicker({ label, text, value: day, min, max, onChange, children }) {
  const open = () =>
    openNativePicker({
      title: label,
      mode: 'date',
      value: dayToDate(day || min || dateToDay(new Date())),
      minimumDate: min && dayToDate(min),
      maximumDate: max && dayToDate(max),
      onChoose: (date) => onChange(dateToDay(date)),
    });

  return (
    <Tap label={`${label}: ${text}`} onPress={open}>
      {children(false)}
    </Tap>
  );
}
