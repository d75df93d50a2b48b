/** Files a bank row under one of our categories, from Plaid's personal finance category. */

/**
 * For each of Plaid's primary codes: our category, then the detailed codes that differ from it,
 * without their prefix. So a detailed code that Plaid adds later follows its primary.
 */
const CATEGORIES = {
  INCOME: ['income'],
  LOAN_DISBURSEMENTS: ['transfer'],
  TRANSFER_IN: ['transfer'],
  TRANSFER_OUT: ['transfer'],
  LOAN_PAYMENTS: [
    'other',
    {
      // What these three pay off was counted when it was spent.
      CREDIT_CARD_PAYMENT: 'transfer',
      CASH_ADVANCES: 'transfer',
      EWA: 'transfer',
      // The instalments are all that the bank ever sees of a buy-now-pay-later purchase.
      BNPL: 'shopping',
      CAR_PAYMENT: 'transportation',
      MORTGAGE_PAYMENT: 'housing',
      STUDENT_LOAN_PAYMENT: 'education',
    },
  ],
  BANK_FEES: ['other'],
  ENTERTAINMENT: ['entertainment'],
  FOOD_AND_DRINK: [
    'food',
    { COFFEE: 'drink', BEER_WINE_AND_LIQUOR: 'drink', GROCERIES: 'groceries' },
  ],
  GENERAL_MERCHANDISE: ['shopping', { BOOKSTORES_AND_NEWSSTANDS: 'education' }],
  HOME_IMPROVEMENT: ['housing'],
  MEDICAL: ['health'],
  PERSONAL_CARE: ['health', { LAUNDRY_AND_DRY_CLEANING: 'housing' }],
  GENERAL_SERVICES: [
    'other',
    { EDUCATION: 'education', AUTOMOTIVE: 'transportation', STORAGE: 'housing' },
  ],
  GOVERNMENT_AND_NON_PROFIT: ['other'],
  TRANSPORTATION: ['transportation'],
  TRAVEL: ['transportation', { LODGING: 'entertainment' }],
  RENT_AND_UTILITIES: ['housing'],
};

/** Money that arrives under these is aid, winnings, a claim or a deposit, and no shop's refund. */
const NEVER_REFUNDS =
  /^(?:GOVERNMENT_|GENERAL_SERVICES_(?:EDUCATION|INSURANCE|ACCOUNTING|CONSULTING|OTHER)|ENTERTAINMENT_CASINOS|RENT_AND_UTILITIES_RENT$)/;

/** Students work at shops, and Plaid may file the wages under the shop's trade. */
const EARNINGS = /\b(?:payroll|paycheck|direct dep|dir dep|payout|fin(?:ancial)? aid)/i;

const OWN_MONEY =
  /^(?:TRANSFER_(?:IN|OUT)_(?:SAVINGS|INVESTMENT|CRYPTO|WITHDRAWAL)|LOAN_PAYMENTS_CREDIT_CARD)/;

/** Plaid's ACCOUNT_TRANSFER is generic, so aid or rent sent by ACH is told by its descriptor. */
const THIRD_PARTY =
  /\b(?:regents|refund|(?:cal|pell) grant|scholarship|disburse\w*|stipend|tuition|rent|propert(?:y|ies)|apartments?)\b/i;

/** A fee can mention a payment app, and Venmo also issues a credit card. */
const NEVER_PEERS = ['BANK_FEES', 'LOAN_PAYMENTS'];

function mappedCategory({ primary, detailed }) {
  if (!Object.hasOwn(CATEGORIES, primary)) return undefined;
  const [category, exceptions] = CATEGORIES[primary];
  return exceptions?.[detailed.slice(primary.length + 1)] ?? category;
}

function categoryOf(code, { incoming, peer, descriptor }) {
  const mapped = mappedCategory(code);
  if (mapped === 'income' || mapped === 'transfer') return mapped;
  if (peer && (incoming || !mapped)) return 'transfer';
  if (!incoming) return mapped ?? 'other';
  // The receiving side of a payment, as a linked card or loan shows it.
  if (code.primary === 'LOAN_PAYMENTS') return 'transfer';
  const isRefund = mapped && !NEVER_REFUNDS.test(code.detailed) && !EARNINGS.test(descriptor);
  return isRefund ? mapped : 'income';
}

function isOwnMoney({ primary, detailed }, { incoming, descriptor }) {
  if (detailed === 'TRANSFER_IN_DEPOSIT') return /\b(?:atm|cash) (?!check)/i.test(descriptor);
  if (detailed.endsWith('_ACCOUNT_TRANSFER'))
    return !EARNINGS.test(descriptor) && !THIRD_PARTY.test(descriptor);
  return OWN_MONEY.test(detailed) || (incoming && primary === 'LOAN_PAYMENTS');
}

/** `{category, transfer_kind}` for one of Plaid's transactions; `app` is the payment app it names. */
export function classify({ personal_finance_category: given, amount, name }, app) {
  const code = { primary: given?.primary ?? '', detailed: given?.detailed ?? '' };
  const peer =
    code.detailed.endsWith('_FROM_APPS') || (Boolean(app) && !NEVER_PEERS.includes(code.primary));
  const facts = { incoming: amount < 0, peer, descriptor: name ?? '' };
  const ownKind = isOwnMoney(code, facts) ? 'own' : null;
  return { category: categoryOf(code, facts), transfer_kind: peer ? 'peer' : ownKind };
}
