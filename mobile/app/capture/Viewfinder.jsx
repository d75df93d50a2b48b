/** The camera preview, with the shutter, library and torch buttons. */
import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../components/Button';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { TOUCH_SIZE } from '../../constants/theme';
import { useCamera } from '../../hooks/scan';
import { ScanFrame } from './ScanFrame';
import { enterManually } from './toEditor';

const SideButton = ({ icon, title, isActive, ...props }) => (
  <Tap style={styles.side} {...props}>
    <IconDisc
      name={icon}
      size={TOUCH_SIZE}
      color={isActive ? 'onSun' : 'ink'}
      background={isActive ? 'sun' : 'field'}
    />
    <Text center size="caption" color="muted">
      {title}
    </Text>
  </Tap>
);

const Controls = ({ scan, camera }) => (
  <>
    <Row>
      <SideButton
        icon="images-outline"
        title="Choose a photo"
        disabled={scan.isPreparingPhoto}
        onPress={scan.scanFromLibrary}
      />
      <Tap
        label="Take photo"
        disabled={!camera.isReady || scan.isPreparingPhoto}
        onPress={() => scan.scanFromCamera(camera)}
      >
        <IconDisc name="camera" size={72} color="onLeaf" background="leaf" />
      </Tap>
      <SideButton
        icon={camera.isTorchOn ? 'flashlight' : 'flashlight-outline'}
        title="Torch"
        role="switch"
        aria-checked={camera.isTorchOn}
        isActive={camera.isTorchOn}
        disabled={!camera.isReady}
        onPress={camera.toggleTorch}
      />
    </Row>
    <TextButton title="Manual" onPress={enterManually} />
  </>
);

export function Viewfinder({ title, scan }) {
  const camera = useCamera();
  const caption = camera.hasFailed
    ? 'The camera didn’t start. Choose a photo instead.'
    : 'Fit the whole receipt in the frame';
  return (
    <Sheet full fixed title={title} footer={<Controls scan={scan} camera={camera} />}>
      <ScanFrame caption={caption}>
        {scan.granted && <CameraView style={StyleSheet.absoluteFill} {...camera.viewProps} />}
      </ScanFrame>
    </Sheet>
  );
}

const styles = StyleSheet.create({ side: { flex: 1, alignItems: 'center', gap: 2 } });
