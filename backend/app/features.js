/**
 * Every feature of the server. A feature is an object with any of these parts:
 *
 * - `routes`: its HTTP routes (http/router.js)
 * - `records`: the kinds of record that phones keep (core/records.js)
 * - `jobs` and `schedule`: durable background work (core/jobs.js)
 * - `afterWrite`: a step at the end of every write, run in the order of this list (core/write.js)
 * - `beforeDeletion`: what to release when an account is deleted (account/commands.js)
 * - `onStart`: work to do before the server listens
 */
import { account } from './account/index.js';
import { advice } from './advice/index.js';
import { auth } from './auth/index.js';
import { banks } from './banks/index.js';
import { bills } from './bills/index.js';
import { budgets } from './budgets/index.js';
import { campuses } from './campuses/index.js';
import { changes } from './changes/index.js';
import { chat } from './chat/index.js';
import { checkIns } from './check-ins/index.js';
import { duplicates } from './duplicates/index.js';
import { exclusions } from './exclusions/index.js';
import { csvExport } from './export/index.js';
import { goals } from './goals/index.js';
import { health } from './health/index.js';
import { mealPlan } from './meal-plan/index.js';
import { merchantRules } from './merchant-rules/index.js';
import { nudges } from './nudges/index.js';
import { paybacks } from './paybacks/index.js';
import { profile } from './profile/index.js';
import { receipts } from './receipts/index.js';
import { term } from './term/index.js';
import { transactions } from './transactions/index.js';
import { voice } from './voice/index.js';

export const features = [
  health,
  auth,
  account,
  profile,
  campuses,
  changes,
  csvExport,
  transactions,
  duplicates,
  banks,
  merchantRules,
  budgets,
  goals,
  checkIns,
  nudges,
  voice,
  receipts,
  advice,
  chat,
  term,
  bills,
  exclusions,
  paybacks,
  mealPlan,
];
