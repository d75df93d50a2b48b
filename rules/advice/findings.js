/**
 * Every recommendation begins as a finding, which code works out from a student's book:
 * `{topic, subject, kind, category, period, stakeCents, title, body}`. The title and body are
 * statements, and what is at stake is a gap in full, or one week of a cost that repeats.
 * The server chooses and words findings, and whoever shows one checks it again first.
 */
import { compareText, groupBy } from '../lists.js';
import { goalFindings } from './goal-pace.js';
import { habitFindings } from './habits.js';
import { lastWeekFindings } from './last-week.js';
import { feeFindings, weekendFindings } from './leaks.js';
import { mealPlanFindings, owedFindings } from './prepaid.js';
import { billFindings, runwayFindings } from './term-money.js';
import { thisWeekFindings } from './this-week.js';
import { usualFindings } from './usual.js';

const FINDERS = {
  this_week: thisWeekFindings,
  last_week: lastWeekFindings,
  usual: usualFindings,
  habit: habitFindings,
  fees: feeFindings,
  weekends: weekendFindings,
  goal: goalFindings,
  runway: runwayFindings,
  bills: billFindings,
  meal_plan: mealPlanFindings,
  owed: owedFindings,
};

/** These keep to the period that they were found in. The other topics move with the day. */
const LOOKING_BACK = ['habit', 'fees', 'weekends'];

/** These can say the same of one category, so only the first of them does. */
const OVERLAPPING = ['this_week', 'last_week', 'usual'];

const MAX_RECOMMENDATIONS = 10;

export const findingsOn = (topic, book, today) =>
  (FINDERS[topic]?.(book, today) ?? []).map((finding) => ({
    topic,
    subject: '',
    category: null,
    period: { from: today, to: today },
    stakeCents: 0,
    ...finding,
  }));

export const isSameFinding = (a, b) => a.topic === b.topic && a.subject === b.subject;

export const mostAtStake = (a, b) =>
  b.stakeCents - a.stakeCents || compareText(a.title.text, b.title.text);

const saySameThing = (a, b) =>
  [a, b].every(({ topic, kind }) => OVERLAPPING.includes(topic) && kind === 'overspend') &&
  a.category === b.category;

/** The findings worth showing, by dollars at stake. The best of each kind always has a place. */
export function chooseFindings(book, today, dismissed = []) {
  const ranked = Object.keys(FINDERS)
    .flatMap((topic) => findingsOn(topic, book, today))
    .filter((finding, index, all) => !all.slice(0, index).some((a) => saySameThing(a, finding)))
    .filter((finding) => !dismissed.some((each) => isSameFinding(each, finding)))
    .sort(mostAtStake);
  const leaders = ranked.filter((each) => each === ranked.find(({ kind }) => kind === each.kind));
  return [...new Set([...leaders, ...ranked])].slice(0, MAX_RECOMMENDATIONS).sort(mostAtStake);
}

/** The findings behind recommendations as the book now has them, less any that no longer hold. */
export const recheck = (recommendations, book, today) =>
  [...groupBy(recommendations, ({ topic }) => topic)].flatMap(([topic, group]) =>
    findingsOn(topic, book, LOOKING_BACK.includes(topic) ? group[0].found_on : today)
      .map((finding) => ({
        ...finding,
        stored: group.find((each) => isSameFinding(each, finding)),
      }))
      .filter(({ stored }) => stored),
  );
