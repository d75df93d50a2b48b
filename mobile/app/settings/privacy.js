/** The words of the privacy page. docs/privacy.md names the code behind each: change them together. */
export const PRIVACY = {
  'What we store': {
    'Your account':
      'Your e-mail address, campus, time zone and settings. Your password is kept only in a scrambled form that can’t be read back.',
    'What you add':
      'Purchases, notes, receipt photos, budgets, goals, bills, check-ins, your term and meal plan, the names of friends you split with, and your advice and chats. Photos are stored without their location.',
    'From a bank that you link':
      'Its transactions, each account’s name, balance and last four digits, and an encrypted key for reading them. We never see your bank password, and we can’t move your money.',
    'On this device':
      'About six months of your records, so that the app works offline. Signing out erases them.',
    'Your network address':
      'Kept briefly when you sign in, to slow down password guessing. It isn’t tied to your account.',
  },
  'Who receives what': {
    Plaid:
      'Only if you link a bank. You sign in to your bank with Plaid, and all we tell Plaid about you is a random id.',
    'A language model':
      'For advice and chat it gets totals, such as what you spent in a category or at a shop you visit often, with your budgets, goals, bills, term plan, campus tips and what you write in chat. When a receipt or a spoken purchase is hard to read, it gets that text. We mask card and account numbers first, and never send your list of transactions or your account details.',
    'A speech service':
      'Your recording, when you speak a purchase, to turn it into text. We don’t keep the recording.',
    'A mail service': 'Your e-mail address, when you ask us to send you a code.',
    'Nobody else':
      'Receipt photos are read on our own server. Your university and your friends are told nothing.',
  },
  'What you can do': {
    'Take it with you': 'Export all your transactions from Settings, whenever you like.',
    'Unlink a bank': 'That ends our access to it and removes the transactions that came from it.',
    'Delete your account':
      'That erases everything we store about you at once, and ends your bank links.',
  },
};
