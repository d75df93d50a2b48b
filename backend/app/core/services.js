/** The optional services, by gateway name: what a student calls each, and its key in `features`. */
import { Refusal } from './errors.js';

export const SERVICES = {
  plaid: { feature: 'bank', title: 'Bank sync' },
  language: { feature: 'chat', title: 'The assistant' },
  speech: { feature: 'voice', title: 'Voice logging' },
  ocr: { feature: 'receipt', title: 'Receipt scanning' },
  mail: { feature: 'mail', title: 'E-mail' },
};

export const availableFeatures = (gateways) =>
  Object.fromEntries(
    Object.entries(SERVICES).map(([name, { feature }]) => [feature, Boolean(gateways[name])]),
  );

export function requireService(gateways, name) {
  if (gateways[name]) return;
  throw new Refusal(503, 'not_configured', `${SERVICES[name].title} isn’t set up on this server.`);
}
