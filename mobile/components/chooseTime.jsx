import { dateToTime, timeToDate } from '@quarterjar/rules/times';
import { openNativePicker } from './nativePicker';

/** Has the student choose a time of day. `value` and what `onChoose` gets are like "20:00". */
export const chooseTime = ({ title, value, onChoose }) =>
  openNativePicker({
    title,
    mode: 'time',
    value: timeToDate(value),
    onChoose: (date) => onChoose(dateToTime(date)),
  });
