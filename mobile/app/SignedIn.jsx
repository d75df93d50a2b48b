/** What a signed-in student sees: onboarding until it is done, then the tabs. */
import { TextButton } from '../components/Button';
import { EmptyState, Loading } from '../components/EmptyState';
import { Stack } from '../components/Layout';
import { useLedger, useLedgerState } from '../hooks/data';
import { useSignOut } from '../hooks/signOut';
import { BillReminders } from './bills/BillReminders';
import { Notifier } from './nudges/Notifier';
import { Onboarding } from './onboarding/Onboarding';
import { Tabs } from './Tabs';

/** Shown only until this phone has the student's records for the first time. */
function FirstSync() {
  const ledger = useLedger();
  const signOut = useSignOut();
  const trouble = useLedgerState((state) => state.trouble);
  return (
    <Stack grow style={{ alignItems: 'center', justifyContent: 'center' }}>
      {trouble ? (
        <>
          <EmptyState
            icon="cloud-offline-outline"
            title="Can’t load your spending"
            message="Check your connection. We’ll keep trying."
            action="Retry"
            onAction={ledger.sync}
          />
          <TextButton title="Sign out" onPress={signOut} />
        </>
      ) : (
        <Loading label="Loading your spending" />
      )}
    </Stack>
  );
}

export function SignedIn() {
  const onboarding = useLedgerState((state) => state.book?.profile.onboarding_step);
  const loaded = useLedgerState((state) => Boolean(state.cursor));
  if (onboarding) return <Onboarding step={onboarding} />;
  if (!loaded) return <FirstSync />;

  return (
    <>
      <Tabs />
      <Notifier />
      <BillReminders />
    </>
  );
}
