/** The editor's row for a purchase's photo, and the page that shows it at full width. */
import { Image } from 'expo-image';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { radius, TOUCH_SIZE } from '../../constants/theme';
import { useReceiptPhoto } from '../../hooks/receiptPhoto';
import { openModal } from '../../stores/modals';

/** Bypasses the disk cache, which persists after sign-out. */
const Photo = (props) => <Image cachePolicy="memory" {...props} />;

function ReceiptPage({ source, onRemove, close }) {
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  function removePhoto() {
    onRemove();
    close();
  }

  return (
    <Sheet
      full
      title="Receipt"
      footer={
        <Button variant="quiet" icon="trash-outline" title="Remove photo" onPress={removePhoto} />
      }
    >
      {!aspectRatio && !hasFailed && <Loading />}
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline-outline"
          message="The photo couldn’t be loaded. Check your connection."
          action="Try again"
          onAction={() => setHasFailed(false)}
        />
      ) : (
        <Photo
          source={source}
          accessibilityLabel="Photo of the receipt"
          style={{ aspectRatio: aspectRatio ?? 1 / 2, borderRadius: radius.row }}
          onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
          onError={() => setHasFailed(true)}
        />
      )}
    </Sheet>
  );
}

const thumbnail = { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: 8 };

export function ReceiptPhoto({ editor, photo }) {
  const { source, removePhoto } = useReceiptPhoto(editor, photo);
  if (!source) return null;
  return (
    <ListRow
      icon="receipt-outline"
      title="Receipt photo"
      detail="Only you can see it"
      trailing={<Photo source={source} accessibilityLabel="" style={thumbnail} />}
      onPress={() => openModal(ReceiptPage, { source, onRemove: removePhoto })}
    />
  );
}
