/** What a student's own history says about a merchant. */
import { SPENDING_CATEGORIES } from '@quarterjar/rules/categories';
import { merchantKey } from '@quarterjar/rules/text';
import { visibleRows } from '../transactions/queries.js';

/** Where the student's latest purchase from this merchant is filed, or undefined. */
export async function rememberedCategory(db, student, merchant) {
  const latest = await visibleRows(db, student.id)
    .where({ merchant_key: merchantKey(merchant) })
    .whereIn('category', SPENDING_CATEGORIES)
    .orderByRaw('date desc, created_at desc')
    .first('category');
  return latest?.category;
}
