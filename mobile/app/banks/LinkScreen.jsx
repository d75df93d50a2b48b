/** Links a new bank, or with a `bankId` signs in to one again. */
import { ErrorBanner } from '../../components/Banner';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { PAGE_PADDING } from '../../constants/theme';
import { useBankLink } from '../../hooks/bankLink';
import { messageOf } from '../../services/api';
import { swapModal } from '../../stores/modals';
import { toastSuccess } from '../../stores/toast';
import { LinkPage } from './LinkPage';

function LinkStep({ link, onLinked }) {
  const tryAgain = { action: 'Try again', onAction: link.restart };

  if (link.failure?.code === 'already_linked') {
    return (
      <EmptyState
        icon="checkmark-done"
        title={link.failure.message}
        message="A second link would count everything twice. Sign in again to add another account, or if it has stopped updating."
        action="Sign in again"
        onAction={() => swapModal(LinkScreen, { bankId: link.failure.fields.bank_id, onLinked })}
      />
    );
  }
  if (link.failure) {
    const message = messageOf(link.failure);
    return <EmptyState icon="alert" title="That didn’t work" message={message} {...tryAgain} />;
  }
  if (link.gaveUp) {
    const message = 'The sign-in wasn’t finished, so nothing has changed.';
    return <EmptyState icon="unlink" title="Not connected" message={message} {...tryAgain} />;
  }
  if (!link.url) return <Loading label="Opening Plaid" />;
  if (link.inBrowser) {
    const message = 'This takes a few seconds. If you left before the end, have another go.';
    return (
      <EmptyState icon="hourglass" title="Checking with Plaid" message={message} {...tryAgain} />
    );
  }
  return <LinkPage url={link.url} onDone={link.check} onLeave={link.continueInBrowser} />;
}

export function LinkScreen({ bankId, onLinked, close }) {
  const link = useBankLink(bankId, (bank) => {
    toastSuccess(`${bankId ? 'Signed in to' : 'Linked'} ${bank.institution_name}`);
    close();
    onLinked?.();
  });

  return (
    <Sheet full fixed title={bankId ? 'Sign in again' : 'Link your bank'}>
      {link.hiccup && !link.failure && (
        <Stack style={{ paddingHorizontal: PAGE_PADDING }}>
          <ErrorBanner error={link.hiccup} />
        </Stack>
      )}
      <Stack grow style={{ justifyContent: 'center' }}>
        <LinkStep link={link} onLinked={onLinked} />
      </Stack>
    </Sheet>
  );
}
