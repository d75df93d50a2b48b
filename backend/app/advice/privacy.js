/** The names of merchants and goals are typed by people, and may hold what no model should see. */
import { maskAccountDigits } from '../capture/mask.js';

/** One line of a prompt, without e-mail addresses or account numbers. */
export const withoutSecrets = (text) =>
  maskAccountDigits(text.replace(/[^\s@]+@[^\s@]+\.\w+/g, '***').replace(/\s+/g, ' '));
