/** Single purchases that a student keeps out of the weekly limit. */
import { id, record } from '@quarterjar/rules/schemas/fields';
import { attachment } from '../transactions/attachments.js';

export const exclusions = attachment({
  path: '/exclusions',
  table: 'exclusions',
  noun: 'kept-out purchase',
  create: record({ transaction_id: id('The transaction') }),
});
