/** The two steps of a change of address: ask for a code, then enter it. */
import { emailConfirmation, emailRequest } from '@quarterjar/rules/schemas/accounts';
import { useState } from 'react';
import { TextButton } from '../../components/Button';
import { getNextFieldProps } from '../../components/Field';
import { CodeField, EmailField, PasswordField } from '../../components/LoginFields';
import { FormSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useApi, useLedger } from '../../hooks/data';
import { useSubmitForm } from '../../hooks/form';
import { toastSuccess } from '../../stores/toast';

function ConfirmEmail({ request, close }) {
  const api = useApi();
  const ledger = useLedger();
  const form = useSubmitForm({
    schema: emailConfirmation,
    defaults: { code: '' },
    async onSubmit(confirmation) {
      await api.post('/auth/email', confirmation);
      await ledger.sync();
      toastSuccess('E-mail changed');
      close();
    },
  });

  async function sendAgain() {
    await api.post('/auth/email-code', request);
    toastSuccess('A new code is on its way');
  }

  return (
    <FormSheet unsaved title="Check your e-mail" action="Confirm" form={form}>
      <Text size="small" color="muted">
        We sent a code to {request.email}.
      </Text>
      <CodeField form={form} autoFocus onSubmitEditing={form.submit} />
      <TextButton title="Send a new code" onPress={sendAgain} />
    </FormSheet>
  );
}

function AskForCode({ onSent }) {
  const api = useApi();
  const form = useSubmitForm({
    schema: emailRequest,
    defaults: { email: '', password: '' },
    async onSubmit(request) {
      await api.post('/auth/email-code', request);
      onSent(request);
    },
  });

  return (
    <FormSheet title="Change e-mail" action="Send code" form={form}>
      <Text size="small" color="muted">
        We’ll send a code to the new address, to be sure it’s yours.
      </Text>
      <EmailField
        form={form}
        label="New e-mail"
        autoFocus
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField form={form} />
    </FormSheet>
  );
}

export function ChangeEmail({ close }) {
  const [request, setRequest] = useState();
  return request ? (
    <ConfirmEmail request={request} close={close} />
  ) : (
    <AskForCode onSent={setRequest} />
  );
}
