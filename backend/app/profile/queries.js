import { availableFeatures } from '../core/services.js';

/** A student as the API shows them, with what this server can do for them. */
export const presentProfile = ({ gateways }, { revision, today, ...profile }) => ({
  ...profile,
  features: availableFeatures(gateways),
});
