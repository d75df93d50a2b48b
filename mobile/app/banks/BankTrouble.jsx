import { bankTrouble, describeAge } from '@quarterjar/rules/bank-notices';
import { Banner } from '../../components/Banner';
import { useNow } from '../../hooks/today';
import { openModal } from '../../stores/modals';
import { LinkScreen } from './LinkScreen';

/** A bank that Plaid has dropped needs a new link; any other, only a sign-in. */
export const reconnect = ({ id, status }) =>
  openModal(LinkScreen, status === 'unlinked' ? {} : { bankId: id });

const BANNERS = {
  expired: (name) => ({ message: `Your login at ${name} has expired.`, action: 'Sign in again' }),
  disconnected: (name) => ({ message: `${name} is no longer connected.`, action: 'Link again' }),
  expiring: (name) => ({ message: `Your login at ${name} expires soon.`, action: 'Sign in again' }),
  importing: (name) => ({
    tone: 'info',
    icon: 'cloud-download',
    message: `Importing your history from ${name}. This can take a few minutes.`,
  }),
  stale: (name, age) => ({
    tone: 'info',
    icon: 'time',
    message: `${name} last updated ${age()}, so recent purchases may be missing.`,
  }),
};

/** A banner for the most pressing thing amiss with some banks. `quiet` leaves out its button. */
export function BankTrouble({ banks, quiet }) {
  const now = useNow();
  const { condition, bank } = bankTrouble(banks, now) ?? {};
  if (!bank) return null;

  const age = () => describeAge(bank.data_as_of, now);
  const { action, ...banner } = BANNERS[condition](bank.institution_name, age);
  return <Banner {...banner} action={quiet ? null : action} onAction={() => reconnect(bank)} />;
}
