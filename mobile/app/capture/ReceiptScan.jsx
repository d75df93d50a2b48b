/** The Scan screen. It sends a photo to be parsed, then opens the editor with the draft. */
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useOnline } from '../../hooks/data';
import { useReceiptScan } from '../../hooks/scan';
import { PlainError } from '../../services/api';
import { toastError } from '../../stores/toast';
import { CaptureFailed, CaptureOffline, PermissionDenied } from './CaptureProblem';
import { ScanFrame } from './ScanFrame';
import { openDraft } from './toEditor';
import { Viewfinder } from './Viewfinder';

const TITLE = 'Scan a receipt';

function showDraft(draft, photo) {
  openDraft(draft, { source: 'receipt', photo });
  if (!draft.amount) toastError(new PlainError('We couldn’t find a total in that photo.'));
}

const ScanProgress = ({ capture }) => (
  <Sheet
    full
    fixed
    title={TITLE}
    footer={<Button variant="quiet" title="Cancel" onPress={capture.cancel} />}
  >
    <ScanFrame isScanning caption="Reading your receipt…">
      <Image
        source={capture.uri}
        accessibilityLabel="Your photo"
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </ScanFrame>
  </Sheet>
);

export function ReceiptScan() {
  const scan = useReceiptScan(showDraft);
  const online = useOnline();

  if (scan.capture.reading) return <ScanProgress capture={scan.capture} />;
  if (scan.capture.error) return <CaptureFailed screen={TITLE} capture={scan.capture} />;
  if (!online) return <CaptureOffline screen={TITLE} />;
  if (scan.granted !== false) return <Viewfinder title={TITLE} scan={scan} />;
  return (
    <PermissionDenied
      screen={TITLE}
      icon="camera-outline"
      title="The camera is off"
      message="Allow camera access in Settings to scan your receipts."
    >
      <Button variant="quiet" title="Choose a photo" onPress={scan.scanFromLibrary} />
    </PermissionDenied>
  );
}
