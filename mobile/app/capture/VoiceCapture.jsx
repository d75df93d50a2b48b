/** Say a purchase, and the editor opens with it filled in. */
import { MAX_RECORDING_SECONDS, RECORDINGS_PER_DAY } from '@quarterjar/rules/voice';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/data';
import { useColors } from '../../hooks/theme';
import { useVoiceCapture } from '../../hooks/voice';
import { CaptureFailed, CaptureOffline, PermissionDenied } from './CaptureProblem';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';
import { enterManually, openDraft } from './toEditor';

const TITLE = 'Say your purchase';

const clock = (seconds) => `0:${String(Math.floor(seconds)).padStart(2, '0')}`;

const Examples = () => (
  <>
    <Text bold center>
      What, where and how much
    </Text>
    <Text center size="small" color="muted">
      “Boba at Sharetea, six fifty”
    </Text>
    <Text center size="small" color="muted">
      “Uber home last night, twelve bucks”
    </Text>
  </>
);

const Listening = ({ progress: { ms, levels }, color }) => (
  <>
    <LevelMeter levels={levels} color={color} />
    <Text amount size="small" color="muted">
      {clock(Math.min(ms / 1000, MAX_RECORDING_SECONDS))} of {clock(MAX_RECORDING_SECONDS)}
    </Text>
  </>
);

const Reading = ({ color }) => (
  <>
    <ActivityIndicator aria-hidden size="large" color={color} />
    <Text bold center role="status">
      Writing it down…
    </Text>
  </>
);

/** One button through all three stages, so that keyboard and screen-reader focus stays on it. */
function sideAction({ progress, capture, start, stop }) {
  if (capture.reading) return { title: 'Cancel', onPress: capture.cancel };
  return progress ? { title: 'Done', onPress: stop } : { title: 'Hands-free', onPress: start };
}

const Controls = ({ voice }) => (
  <>
    <Stack gap={4} style={styles.microphone}>
      <RecordButton
        recording={Boolean(voice.progress)}
        disabled={voice.capture.reading || !voice.granted}
        onStart={voice.start}
        onStop={voice.stop}
      />
      <Text bold center color={voice.capture.reading ? 'placeholder' : 'ink'}>
        {voice.progress ? 'Listening…' : 'Hold to record'}
      </Text>
      <Text center size="caption" color="muted">
        Up to {RECORDINGS_PER_DAY} a day. Your audio is never kept.
      </Text>
    </Stack>
    <Row>
      <Stack grow>
        <Button small variant="quiet" {...sideAction(voice)} />
      </Stack>
      <Stack grow>
        <Button small variant="quiet" title="Manual" onPress={enterManually} />
      </Stack>
    </Row>
  </>
);

export function VoiceCapture() {
  const voice = useVoiceCapture((draft) => openDraft(draft, { source: 'voice' }));
  const { granted, progress, hint, capture } = voice;
  const { pastel, strong } = useColors().category.drink;
  const online = useOnline();
  const idle = !progress && !capture.reading;

  if (granted === false) {
    return (
      <PermissionDenied
        screen={TITLE}
        icon="mic-off-outline"
        title="The microphone is off"
        message="Allow microphone access in Settings to say your purchases."
      />
    );
  }
  if (capture.error) return <CaptureFailed screen={TITLE} capture={capture} />;
  if (!online && idle) return <CaptureOffline screen={TITLE} />;

  return (
    <Sheet title={TITLE} footer={<Controls voice={voice} />}>
      <Card color={pastel} style={styles.stage}>
        {idle && <Examples />}
        {progress && <Listening progress={progress} color={strong} />}
        {capture.reading && <Reading color={strong} />}
      </Card>
      {hint && <Banner message={hint} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { minHeight: 132, alignItems: 'center', justifyContent: 'center' },
  microphone: { alignItems: 'center', paddingVertical: 8 },
});
