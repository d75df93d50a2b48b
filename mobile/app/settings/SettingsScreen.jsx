import { Button, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/data';
import { useSignOut } from '../../hooks/signOut';
import { openModal } from '../../stores/modals';
import { AccountSettings } from './AccountSettings';
import { BanksRow } from './BanksRow';
import { CampusRow } from './CampusRow';
import { DeleteAccount } from './DeleteAccount';
import { ExportRow } from './ExportRow';
import { NotificationSettings } from './NotificationSettings';
import { PrivacyScreen } from './PrivacyScreen';

const SignedInAs = ({ email }) => (
  <Card color="aqua">
    <Row gap={12}>
      <IconDisc name="person-outline" size={48} background="sun" color="onSun" />
      <Stack grow gap={0}>
        <Text size="caption">Signed in as</Text>
        <Text bold lines={1}>
          {email}
        </Text>
      </Stack>
    </Row>
  </Card>
);

export function SettingsScreen() {
  const { email, features } = useProfile();
  const signOut = useSignOut();

  return (
    <Sheet full title="Settings">
      <SignedInAs email={email} />
      {features.bank && <BanksRow />}
      <CampusRow />
      <NotificationSettings />
      <Section title="Your data">
        <ExportRow />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          detail="Your data is never sold"
          onPress={() => openModal(PrivacyScreen)}
        />
      </Section>
      <AccountSettings />
      <Stack gap={4} style={{ marginTop: 8 }}>
        <Button title="Sign out" variant="outline" onPress={signOut} />
        <TextButton title="Delete account" color="red" onPress={() => openModal(DeleteAccount)} />
      </Stack>
    </Sheet>
  );
}
