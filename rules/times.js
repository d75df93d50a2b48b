/** A time of day is an `HH:MM` string, on the student's own clock. */
import { format } from 'date-fns/format';

/** That time on a day with no daylight-saving change, which could skip it. */
export const timeToDate = (time) => new Date(`2020-01-15T${time}:00`);

export const dateToTime = (date) => format(date, 'HH:mm');

/** "8:00 PM". */
export const describeTime = (time) => format(timeToDate(time), 'h:mm a');
