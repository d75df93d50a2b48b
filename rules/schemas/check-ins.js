/** A day's check-in, for its form and the server alike. */
import { day, flag, oneOf, record, text } from './fields.js';

const checkInFields = {
  mood: oneOf('Mood', ['good', 'ok', 'rough']),
  note: text('Note', 500)
    .nullable()
    .transform((note) => note || null),
  completed: flag('Completed'),
};

export const newCheckIn = record({
  ...checkInFields,
  date: day(),
  // No default: a second POST for the same date must not overwrite the stored note.
  note: checkInFields.note.optional(),
  completed: checkInFields.completed.default(true),
});

export const checkInChanges = record(checkInFields).partial();
