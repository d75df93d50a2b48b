/** Reads a spoken purchase. The passes run in order, and each sees what the earlier ones claimed. */
import { claimCorrections } from './corrections.js';
import { chooseDay, claimDays } from './dates.js';
import { isIncomeOrDebt, isPurchase } from './intent.js';
import { findItems } from './items.js';
import { claimShops } from './known-shops.js';
import { claimMerchant } from './merchant.js';
import { claimPrices } from './prices.js';
import { settleScale } from './scale.js';
import { computeTotal } from './total.js';
import { toWords } from './words.js';

const NOTHING = { merchant: null, amount_cents: null, date: null, items: [] };

/** Items are what the other passes leave, so they are as doubtful as those. */
function doubtsAbout({ merchant, total }) {
  const doubts = [!merchant?.sure && 'merchant', !total?.sure && 'amount_cents'].filter(Boolean);
  return doubts.length > 0 ? [...doubts, 'items'] : [];
}

/** Returns a reading, as `draftFrom` takes it. `ownMerchants` are names from the student's history. */
export function readSpokenPurchase(transcript, { today, ownMerchants = [] }) {
  const words = toWords(transcript);
  const shops = claimShops(words, ownMerchants);
  const days = claimDays(words);
  claimCorrections(words);
  const prices = claimPrices(words);
  const merchant = claimMerchant(words, shops);
  const items = findItems(words);
  const total = computeTotal(words, settleScale(words, prices, { merchant, items }), items);

  const amounts = [total, ...prices].flatMap(({ cents, orCents }) => [cents, orCents]);
  const heard = { source: 'voice', transcript, amounts: amounts.filter(Boolean) };
  if (isIncomeOrDebt(words, prices)) return { ...heard, ...NOTHING, doubts: [] };
  if (!isPurchase(words, { prices, merchant })) {
    return { ...heard, ...NOTHING, doubts: words.length > 0 ? doubtsAbout({}) : [] };
  }
  return {
    ...heard,
    merchant: merchant?.name ?? null,
    amount_cents: total.cents,
    date: chooseDay(words, days, today),
    items: total.items,
    doubts: doubtsAbout({ merchant, total }),
  };
}
