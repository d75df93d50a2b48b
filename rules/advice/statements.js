/**
 * A statement is `{text, figures}`: words, and each dollar figure in them with a label that says
 * what it measures. Advice and chat are written in statements, so every figure can be traced.
 */
import { formatShortMoney } from '../money.js';

export const figure = (label, cents) => ({
  text: formatShortMoney(cents),
  figures: [{ label, cents }],
});

const textOf = (part) => part.text ?? part;

/** Joins statements and plain words, and skips the parts that are absent. */
export function join(parts, separator = ' ') {
  const present = parts.filter((part) => part || part === 0);
  return {
    text: present.map(textOf).join(separator),
    figures: present.flatMap((part) => part.figures ?? []),
  };
}

/** A template tag: say`You have ${figure('Left this week', 57_00)} left.` */
export const say = (words, ...values) =>
  join(
    words.flatMap((word, index) => [word, values[index]]),
    '',
  );
