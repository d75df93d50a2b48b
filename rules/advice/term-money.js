/** Whether the money lasts the term, and what subscriptions cost. */
import { billFigures, yearlyCost } from '../bills/figures.js';
import { addDays, formatDay } from '../days.js';
import { sumCents } from '../money.js';
import { runwayFigures } from '../term/runway.js';
import { figure, say } from './statements.js';
import { isPrivate, isWant } from './subjects.js';

const RISE_IS_NEWS_DAYS = 60;

const perWeek = (yearlyCents) => Math.round(yearlyCents / 52);

function judgeRunway({ status, endsOn, weeklyCents, pace, runsOutOn, shortCents, burnDown }) {
  const end = formatDay(endsOn);
  if (status === 'short') {
    const gap = figure('Short for the term', shortCents);
    return {
      kind: 'overspend',
      stakeCents: shortCents,
      title: say`This term is ${gap} short`,
      body: say`Before ${end}, bills and goals need ${gap} more than you’ll have. Your financial aid office and campus pantry are there for times like this.`,
    };
  }

  const weekly = figure('Term runway, per week', weeklyCents);
  if (status === 'lasts') {
    return {
      kind: 'on_track',
      title: say`Your money lasts through ${end}`,
      body: say`Your money lasts through ${end}. After bills and goals you can spend ${weekly} a week.`,
    };
  }

  const rate =
    pace.basis === 'limit'
      ? say`limit of ${figure('Weekly limit', pace.cents)}`
      : say`pace of ${figure('Your pace, per week', pace.cents)}`;
  return {
    kind: 'overspend',
    stakeCents: -Math.min(...burnDown.map(({ cents }) => cents)),
    title: say`Your money runs out around ${formatDay(runsOutOn)}`,
    body: say`At your ${rate} a week, your money runs out around ${formatDay(runsOutOn)}. Keeping to ${weekly} a week gets you to ${end}.`,
  };
}

export function runwayFindings(book, today) {
  const runway = runwayFigures(book, today);
  if (!runway || runway.status === 'ended') return [];
  const period = { from: today, to: runway.endsOn };
  return [{ subject: runway.status, period, ...judgeRunway(runway) }];
}

/** The only bills that advice names or questions: never rent, tuition, health or a person. */
export const isSubscription = ({ bill }) => isWant(bill) && !isPrivate(bill);

function priceRiseOf({ bill, priceRise: { fromCents, toCents, date } }, today) {
  const { id, merchant, category } = bill;
  const yearlyCents = yearlyCost({ ...bill, amount_cents: toCents - fromCents });
  const rise = figure(`${merchant}, price rise`, toCents - fromCents);
  const extra = figure(`${merchant}, extra per year`, yearlyCents);
  return {
    subject: id,
    kind: 'cut_back',
    category,
    period: { from: date, to: today },
    stakeCents: perWeek(yearlyCents),
    title: say`${merchant} now costs ${extra} more a year`,
    body: say`${merchant} went up by ${rise}, which is ${extra} more a year. See if it has a student plan.`,
  };
}

function subscriptionCost(subscriptions) {
  const [cheapest] = [...subscriptions].sort((a, b) => a.yearlyCents - b.yearlyCents);
  const least = figure(`${cheapest.bill.merchant}, per year`, cheapest.yearlyCents);
  const totalCents = sumCents(subscriptions, (each) => each.yearlyCents);
  const total = figure('Subscriptions, per year', totalCents);
  return {
    kind: 'cut_back',
    stakeCents: perWeek(cheapest.yearlyCents),
    title: say`Subscriptions cost ${total} a year`,
    body: say`Your ${subscriptions.length} subscriptions cost ${total} a year. Pausing the one you use least saves at least ${least} a year.`,
  };
}

export function billFindings(book, today) {
  const subscriptions = billFigures(book, today).standings.filter(isSubscription);
  const rises = subscriptions
    .filter(({ priceRise }) => priceRise?.date >= addDays(today, -RISE_IS_NEWS_DAYS))
    .map((standing) => priceRiseOf(standing, today));
  return subscriptions.length > 1 ? [...rises, subscriptionCost(subscriptions)] : rises;
}
