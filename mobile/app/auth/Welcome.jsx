import { Button, TextButton } from '../../components/Button';
import { Jar } from '../../components/Jar';
import { Row, Stack } from '../../components/Layout';
import { SunnyPage } from '../../components/SunnyPage';
import { Text, Title } from '../../components/Text';
import { openModal } from '../../stores/modals';
import { PrivacyScreen } from '../settings/PrivacyScreen';

export const Welcome = ({ go }) => (
  <SunnyPage
    footer={
      <>
        <Button title="Create account" variant="welcome" onPress={() => go('SignUp')} />
        <Button title="Sign in" variant="outline" onPress={() => go('SignIn')} />
        <Row wrap gap={4} style={{ justifyContent: 'center' }}>
          <Text size="small">Your data is never sold.</Text>
          <TextButton
            title="Privacy"
            color="ink"
            icon="chevron-forward"
            onPress={() => openModal(PrivacyScreen)}
          />
        </Row>
      </>
    }
  >
    <Stack gap={4} style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Jar height={200} />
      <Title center size="hero" style={{ marginTop: 12 }}>
        Quarterjar
      </Title>
      <Text center>Make your money last{'\n'}until finals.</Text>
    </Stack>
  </SunnyPage>
);
