import { signIn as schema } from '@quarterjar/rules/schemas/accounts';
import { countOf } from '@quarterjar/rules/text';
import { Banner } from '../../components/Banner';
import { TextButton } from '../../components/Button';
import { getNextFieldProps } from '../../components/Field';
import { EmailField, PasswordField } from '../../components/LoginFields';
import { useSubmitForm } from '../../hooks/form';
import { signIn, useSession } from '../../stores/session';
import { FormPage } from './FormPage';

const endedNotice = ({ unsent }) =>
  unsent > 0
    ? `You were signed out. Sign in again to upload ${countOf(unsent, 'waiting change')}.`
    : 'You were signed out. Please sign in again.';

export function SignIn({ email, go }) {
  const ended = useSession((session) => session.ended);
  const form = useSubmitForm({ schema, defaults: { email, password: '' }, onSubmit: signIn });
  return (
    <FormPage
      form={form}
      title="Welcome back"
      subtitle="Let’s see how your week is going."
      action="Sign in"
      onBack={() => go('Welcome')}
    >
      {ended && <Banner message={endedNotice(ended)} />}
      <EmailField form={form} autoFocus={!email} {...getNextFieldProps(form, 'password')} />
      <PasswordField form={form} />
      <TextButton
        title="Forgot password?"
        onPress={() => go('ForgotPassword', form.getValues('email'))}
      />
    </FormPage>
  );
}
