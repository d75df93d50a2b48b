/** What a capture screen shows when it can't go on. Manual is always a way out. */
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../hooks/announcement';
import { useLedger } from '../../hooks/data';
import { messageOf } from '../../services/api';
import { openSettings } from '../../services/systemSettings';
import { enterManually } from './toEditor';

/** A whole sheet, named `screen`. Its `children` are further buttons. */
function CaptureProblem({ screen, action, onAction, children, ...problem }) {
  useAnnouncement(problem.message);
  return (
    <Sheet
      title={screen}
      footer={
        <>
          {action && <Button title={action} onPress={() => onAction()} />}
          {children}
          <Button title="Manual" variant={action ? 'quiet' : 'primary'} onPress={enterManually} />
        </>
      }
    >
      <Stack role="alert">
        <EmptyState {...problem} />
      </Stack>
    </Sheet>
  );
}

/** Takes `screen`, `icon`, `title` and `message`. */
export const PermissionDenied = (props) => (
  <CaptureProblem action="Open Settings" onAction={openSettings} {...props} />
);

export function CaptureOffline({ screen }) {
  const ledger = useLedger();
  return (
    <CaptureProblem
      screen={screen}
      icon="cloud-offline-outline"
      title="You’re offline"
      message="This needs a connection. Manual works without one."
      action="Try again"
      onAction={ledger.sync}
    />
  );
}

/** Try again resends the same file, or starts over if the server refused that file. */
export function CaptureFailed({ screen, capture: { error, retry, cancel } }) {
  const overLimit = error.status === 429;
  return (
    <CaptureProblem
      screen={screen}
      icon={overLimit ? 'time-outline' : 'alert-circle-outline'}
      title={overLimit ? 'Back tomorrow' : 'That didn’t go through'}
      message={messageOf(error)}
      action={overLimit ? null : 'Try again'}
      onAction={error.status < 500 ? cancel : retry}
    />
  );
}
