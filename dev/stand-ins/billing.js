/** A Billing that charges nothing, and keeps the chosen plan in the storage that it is given. */

const KEY = 'dev:plan';

const PLANS = [
  { plan: 'Free', price: 'No charge' },
  { plan: 'Supporter', price: '$1.99 a month' },
];

export function createLocalBilling(storage) {
  async function getStatus() {
    const plan = (await storage.getItem(KEY)) ?? PLANS[0].plan;
    return { plan, offers: PLANS.filter((offer) => offer.plan !== plan) };
  }

  return {
    getStatus,
    purchase: (plan) => storage.setItem(KEY, plan).then(getStatus),
    restore: getStatus,
  };
}
