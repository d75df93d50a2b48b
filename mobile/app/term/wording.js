import { formatDay } from '@quarterjar/rules/days';
import { formatShortMoney } from '@quarterjar/rules/money';

/** The season of a term that ends in each month. */
const SEASONS =
  'Winter Winter Winter Spring Spring Spring Summer Summer Summer Fall Fall Fall'.split(' ');

export const termName = (endsOn, calendar = 'term') =>
  `${SEASONS[Number(endsOn.slice(5, 7)) - 1]} ${calendar}`;

/** A forecast is given in whole dollars, rounded down so that it never promises too much. */
export const roughly = (cents) => formatShortMoney(Math.floor(cents / 100) * 100);

const unbroken = (day) => formatDay(day, 'MMM\u00a0d');

export function headlineOf({ status, runsOutOn, shortCents }) {
  if (status === 'short') return `${roughly(shortCents + 99)} short`;
  return status === 'lasts' ? 'Lasts through finals' : `Runs out ${unbroken(runsOutOn)}`;
}

export function forecastOf({ pace, runsOutOn, endsOn, burnDown }) {
  const atPace = `At your ${pace.basis === 'limit' ? 'limit' : 'recent pace'} of ${roughly(pace.cents)} a week`;
  const spare = burnDown.at(-1).cents;
  if (!runsOutOn)
    return `${atPace}, you’ll have ${roughly(spare)} to spare on ${unbroken(endsOn)}.`;
  return `${atPace}, your spending money runs out on ${unbroken(runsOutOn)}${spare >= 0 ? ', before more comes in' : ''}.`;
}
