/** Bills and subscriptions: those a student confirmed or dismissed, and those found for them. */
import { billChanges, dismissedBill, newBill } from '@quarterjar/rules/schemas/bills';
import { wholeList } from '../core/paging.js';
import { resource } from '../core/resource.js';
import { admitBill } from './commands.js';
import { suggestBills } from './queries.js';

const confirmed = resource({
  path: '/bills',
  table: 'bills',
  noun: 'bill',
  create: newBill,
  update: billChanges,
  check: admitBill,
});

const dismissed = resource({
  path: '/dismissed-bills',
  table: 'dismissed_bills',
  noun: 'dismissed bill',
  create: dismissedBill,
});

export const bills = {
  routes: [
    ...confirmed.routes,
    ...dismissed.routes,
    {
      route: 'GET /bills/suggestions',
      handle: async ({ db }, { student }) => wholeList(await suggestBills(db, student)),
    },
  ],
  records: { ...confirmed.records, ...dismissed.records },
};
