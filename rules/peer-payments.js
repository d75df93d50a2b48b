/** Names payments between people, as "Zelle to Maya Chen", and reads the person back out. */
import { nameCase, tidyDescriptor, withoutTail } from './descriptors.js';

const APPS = [
  ['Venmo', /\bvenmo\b/i],
  ['Zelle', /\bzelle\b/i],
  ['Cash App', /\b(?:cash ?app|square cash)\b/i],
  ['Apple Cash', /\bapple cash\b/i],
];

/** What stands between the app's name and the person's: signs, references and bank wording. */
const FILLER =
  /^(?:[\s*:;,/-]|(?:conf|ref)\w* ?# ?\w+|\w*(?:\d|XX)\w*|(?:payment|pmt|transfer|xfer|inst|instant|money|sent|send|received|debit|credit|des|to|from)\b)*/i;

/** What follows the person's name. A descriptor that goes straight to this names nobody. */
const AFTER_PERSON = /(?:^| )(?:(?:on|for|web|ppd|id|indn|conf|ref)\b|["“(]).*/i;

/** A name that nothing introduces is the account holder's own, as on an ACH line. */
const INTRODUCTION = /[*;]|\b(?:to|from)\b/i;

function personIn(text) {
  // "Visa Direct" and "Cash out" are followed by the app's own city, never by a person.
  const rest = text.replace(/\b(?:visa direct|cash ?out)\b.*/i, '');
  const [filler] = FILLER.exec(rest);
  if (filler.trim() && !INTRODUCTION.test(filler)) return null;
  // The leading word lets a bare place, such as "New York NY", be seen as a tail.
  const person = withoutTail(`to ${rest.slice(filler.length).replace(AFTER_PERSON, '')}`).slice(3);
  return /\p{L}{2}/u.test(person) ? nameCase(person) : null;
}

/** The payment app that a text mentions, or undefined. */
export const paymentAppIn = (text) => APPS.find(([, pattern]) => pattern.test(text))?.[0];

/**
 * "Venmo to Sam Lee" or "Zelle from Ana Ruiz"; only "Venmo" when nobody is named. `party` is the
 * merchant name that came with the descriptor, which may be the person or just the app again.
 */
export function peerPaymentName(app, descriptor, { sent, party }) {
  const [, pattern] = APPS.find(([name]) => name === app);
  const afterApp = tidyDescriptor(descriptor).split(pattern).at(-1);
  const person = party && !paymentAppIn(party) ? party : personIn(afterApp);
  return person ? `${app} ${sent ? 'to' : 'from'} ${person}` : app;
}

const APP_NAMES = [...APPS.map(([name]) => name), 'PayPal'];
const NAMED_PAYMENT = new RegExp(`^(?:${APP_NAMES.join('|')}) (?:to|from) (.+)`, 'i');

/** The other person in a bank row's merchant, or undefined. */
export const personOf = (merchant) => NAMED_PAYMENT.exec(merchant)?.[1];

/** A payment that names only the app says nothing about the next one, so it makes no rule. */
export const canRememberMerchant = (row) =>
  row.source === 'bank' && !APP_NAMES.includes(row.merchant);
