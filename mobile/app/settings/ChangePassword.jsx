import { passwordChange } from '@quarterjar/rules/schemas/accounts';
import { getNextFieldProps } from '../../components/Field';
import { PasswordField } from '../../components/LoginFields';
import { FormSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useApi } from '../../hooks/data';
import { useSubmitForm } from '../../hooks/form';
import { toastSuccess } from '../../stores/toast';

export function ChangePassword({ close }) {
  const api = useApi();
  const form = useSubmitForm({
    schema: passwordChange,
    defaults: { current: '', password: '' },
    async onSubmit(passwords) {
      await api.post('/auth/password', passwords);
      toastSuccess('Password changed');
      close();
    },
  });

  return (
    <FormSheet title="Change password" form={form}>
      <Text size="small" color="muted">
        This also signs you out on your other devices.
      </Text>
      <PasswordField
        form={form}
        name="current"
        label="Current password"
        autoFocus
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField form={form} label="New password" isNew />
    </FormSheet>
  );
}
