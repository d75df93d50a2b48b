/** The two steps of a reset: ask for a code, then enter it with a new password. */
import { passwordReset, resetRequest } from '@quarterjar/rules/schemas/accounts';
import { TextButton } from '../../components/Button';
import { CodeField, EmailField, PasswordField } from '../../components/LoginFields';
import { useApi } from '../../hooks/data';
import { useSubmitForm } from '../../hooks/form';
import { signIn } from '../../stores/session';
import { toastSuccess } from '../../stores/toast';
import { FormPage } from './FormPage';

export function ForgotPassword({ email, go }) {
  const api = useApi();
  const form = useSubmitForm({
    schema: resetRequest,
    defaults: { email },
    async onSubmit(request) {
      await api.post('/auth/reset-code', request);
      go('ResetPassword', request.email);
    },
  });

  return (
    <FormPage
      form={form}
      title="Forgot your password?"
      subtitle="We’ll e-mail you a code to set a new one."
      action="Send code"
      onBack={() => go('SignIn', email)}
    >
      <EmailField form={form} autoFocus onSubmitEditing={form.submit} />
    </FormPage>
  );
}

export function ResetPassword({ email, go }) {
  const api = useApi();
  const form = useSubmitForm({
    schema: passwordReset,
    defaults: { email, code: '', password: '' },
    async onSubmit(reset) {
      await api.post('/auth/reset', reset);
      toastSuccess('Password changed');
      // The code is used up, so a failure from here on must not lead back to this form.
      await signIn({ email, password: reset.password }).catch(() => go('SignIn', email));
    },
  });

  async function sendAgain() {
    await api.post('/auth/reset-code', { email });
    toastSuccess('A new code is on its way');
  }

  return (
    <FormPage
      form={form}
      title="Check your e-mail"
      subtitle={`If ${email} has an account, we sent it a code.`}
      action="Set password"
      onBack={() => go('ForgotPassword', email)}
    >
      <CodeField form={form} autoFocus />
      <PasswordField form={form} label="New password" isNew />
      <TextButton title="Send a new code" onPress={sendAgain} />
    </FormPage>
  );
}
