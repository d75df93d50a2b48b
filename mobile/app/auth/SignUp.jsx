import { signUp as schema } from '@quarterjar/rules/schemas/accounts';
import { TextButton } from '../../components/Button';
import { getNextFieldProps } from '../../components/Field';
import { EmailField, PasswordField } from '../../components/LoginFields';
import { useSubmitForm } from '../../hooks/form';
import { signUp } from '../../stores/session';
import { FormPage } from './FormPage';

export function SignUp({ email, go }) {
  const form = useSubmitForm({ schema, defaults: { email, password: '' }, onSubmit: signUp });
  return (
    <FormPage
      form={form}
      title="Start your jar"
      subtitle="It takes about a minute."
      action="Create account"
      onBack={() => go('Welcome')}
    >
      <EmailField form={form} autoFocus {...getNextFieldProps(form, 'password')} />
      <PasswordField form={form} isNew />
      <TextButton
        title="I already have an account"
        onPress={() => go('SignIn', form.getValues('email'))}
      />
    </FormPage>
  );
}
