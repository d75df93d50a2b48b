/** The term's form: what its fields start as, and how they become a term. */
import * as z from 'zod';
import { plainDollars } from '../money.js';
import { record, typedDollars } from '../schemas/fields.js';
import { expectedFields, expectedList, lastDayProblem, termFields } from '../schemas/term.js';

const chosenDay = (schema) => z.string('Choose a day.').pipe(schema);

/**
 * An unchanged balance is not a recount. It keeps the earlier date, so that rows that the bank
 * reports late and overdue bills are still deducted.
 */
function getCountDate(plan, today, runway) {
  const isUnchanged = plan.on_hand_cents === runway?.balanceCents;
  return isUnchanged && !lastDayProblem(plan.ends_on, runway.countedOn) ? runway.countedOn : today;
}

/** `runway` is the running term's, when the form edits one. */
export const termForm = (today, runway) =>
  record({
    ends_on: chosenDay(termFields.ends_on).superRefine((day, context) => {
      const problem = lastDayProblem(day, today);
      if (problem) context.addIssue(problem);
    }),
    cash_cents: typedDollars(termFields.on_hand_cents),
    debt_cents: z
      .string()
      .transform((typed) => typed.trim() || '0')
      .pipe(typedDollars(termFields.on_hand_cents)),
    expected: expectedList(
      record({
        name: expectedFields.name,
        amount_cents: typedDollars(expectedFields.amount_cents),
        date: chosenDay(expectedFields.date),
      }),
    ),
  })
    .superRefine(({ ends_on: endsOn, expected }, context) => {
      const index = expected.findIndex(({ date }) => date > endsOn);
      const message = 'That is after the term’s last day.';
      if (index >= 0)
        context.addIssue({ code: 'custom', path: ['expected', index, 'date'], message });
    })
    .transform(({ cash_cents: cash, debt_cents: debt, ...fields }) => {
      const plan = { ...fields, on_hand_cents: cash - debt };
      return { ...plan, counted_on: getCountDate(plan, today, runway) };
    });

/** The two money fields. Neither takes a minus sign, so an overdraft goes with the debt. */
export function toMoneyFields({ onHandCents, debtCents = 0 }) {
  const debt = Math.max(debtCents, -onHandCents);
  return {
    cash_cents: plainDollars(onHandCents + debt),
    debt_cents: debt ? plainDollars(debt) : '',
  };
}

/** A running term starts from where it stands today: the balance, and the income still to come. */
export function toTermFields(runway) {
  if (!runway) return { ends_on: null, cash_cents: '', debt_cents: '', expected: [] };
  return {
    ends_on: runway.endsOn,
    ...toMoneyFields({ onHandCents: runway.balanceCents }),
    expected: [...runway.lateIncome, ...runway.income].map(({ name, leftCents, date }) => ({
      name,
      amount_cents: plainDollars(leftCents),
      date,
    })),
  };
}
