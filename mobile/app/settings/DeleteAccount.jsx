import { useMutation } from '@tanstack/react-query';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useProfile, useRecords } from '../../hooks/data';
import { confirm } from '../../stores/modals';
import { deleteAccount } from '../../stores/session';
import { toastSuccess } from '../../stores/toast';
import { ExportRow } from './ExportRow';

export function DeleteAccount() {
  const { email } = useProfile();
  const hasBank = useRecords('bank_items').length > 0;
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => toastSuccess('Your account is deleted'),
  });

  // This button lies where the one that opened the sheet was, so a double tap must not be enough.
  async function askThenDelete() {
    const question = { title: 'Delete this account?', message: email, action: 'Delete for good' };
    if (await confirm({ ...question, destructive: true })) deletion.mutate();
  }

  return (
    <Sheet
      title="Delete account"
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button
            title="Delete everything"
            variant="danger"
            busy={deletion.isPending}
            onPress={askThenDelete}
          />
        </>
      }
    >
      <Text>
        This erases your transactions, receipt photos, budgets, goals, check-ins and chats, and
        signs you out everywhere.{hasBank && ' Your banks are unlinked too.'}
      </Text>
      <Text bold>It can’t be undone, so take a copy first if you want one.</Text>
      <ExportRow />
    </Sheet>
  );
}
