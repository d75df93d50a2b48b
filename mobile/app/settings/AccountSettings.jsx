import { useContext } from 'react';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useApi, useProfile } from '../../hooks/data';
import { Billing } from '../../services/billing';
import { confirm, openModal } from '../../stores/modals';
import { toastSuccess } from '../../stores/toast';
import { ChangeEmail } from './ChangeEmail';
import { ChangePassword } from './ChangePassword';
import { PlanRow } from './PlanRow';

const SIGN_OUT_OTHERS = {
  title: 'Sign out on all other devices?',
  message: 'You stay signed in on this one.',
  action: 'Sign them out',
};

export function AccountSettings() {
  const api = useApi();
  const { features } = useProfile();
  const billing = useContext(Billing);

  async function signOutOthers() {
    if (!(await confirm(SIGN_OUT_OTHERS))) return;
    await api.post('/auth/logout-others');
    toastSuccess('Your other devices are signed out');
  }

  return (
    <Section title="Account">
      {billing && <PlanRow />}
      {features.mail && (
        <ListRow icon="mail-outline" title="Change e-mail" onPress={() => openModal(ChangeEmail)} />
      )}
      <ListRow
        icon="key-outline"
        title="Change password"
        onPress={() => openModal(ChangePassword)}
      />
      <ListRow icon="laptop-outline" title="Sign out other devices" onPress={signOutOthers} />
    </Section>
  );
}
