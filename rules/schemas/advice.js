/** What a student may send about advice and in chat, and how often. */
import { flag, id, record, requiredText } from './fields.js';

export const REFRESHES_A_DAY = 3;
export const QUESTIONS_A_DAY = 50;
export const MAX_QUESTION_LENGTH = 1000;

export const recommendationChanges = record({ dismissed: flag('Dismissed') });

export const newQuestion = record({
  id: id().optional(),
  text: requiredText('A message', MAX_QUESTION_LENGTH),
  context_rec_id: id('The recommendation’s id').nullish(),
});
