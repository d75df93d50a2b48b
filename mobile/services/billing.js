/**
 * The interface to a subscription vendor. An entry may hand one to `launch`:
 *
 * - `getStatus()` resolves to `{plan}`
 * - `purchase(plan)` and `restore()` resolve to the new status
 */
import { createContext } from 'react';

export const Billing = createContext(undefined);
