/**
 * The interface to a subscription vendor. An entry may hand one to `launch`:
 *
 * - `getStatus()` resolves to `{plan, offers?}`: the name of the student's plan, and the
 *   `{plan, price}` of each plan that they could move to, with the price as text
 * - `purchase(plan)` and `restore()` resolve to the new status
 */
import { createContext } from 'react';

export const Billing = createContext(undefined);
