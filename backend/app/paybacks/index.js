/** Splitting a purchase with friends, and the paybacks and write-offs that settle their shares. */
import { newPayback, newSplit, splitChanges } from '@quarterjar/rules/schemas/paybacks';
import { resource } from '../core/resource.js';
import { attachment } from '../transactions/attachments.js';
import { checkPayback, checkSplit } from './checks.js';

const splits = attachment({
  path: '/splits',
  table: 'splits',
  noun: 'split',
  create: newSplit,
  update: splitChanges,
  check: checkSplit,
});

const settlements = resource({
  path: '/paybacks',
  table: 'paybacks',
  noun: 'payback',
  create: newPayback,
  check: checkPayback,
});

export const paybacks = {
  routes: [...splits.routes, ...settlements.routes],
  records: { ...splits.records, ...settlements.records },
};
