/** A transaction's photo in the editor: its image source, and its upload or deletion on Save. */
import { skipToken, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { discardFile } from '../services/localFiles';
import { getUri } from '../services/queuedPhotos';
import { useSession } from '../stores/session';
import { useLedger, useRecords } from './data';

const createOutboxEntry = ({ id, merchant }, method, fields) => ({
  kind: 'transactions',
  id,
  effect: 'patch',
  fields,
  request: { method, url: `/transactions/${id}/receipt` },
  label: `Receipt from ${merchant}`,
});

/** The image source of the photo in the outbox if there is one, otherwise of the server's. */
function useSavedPhoto({ queued_photo: name, receipt_image_path: path } = {}) {
  const { apiUrl, token } = useSession();
  const { data: queuedUri } = useQuery({
    queryKey: ['queued photo', name],
    queryFn: name ? () => getUri(name) : skipToken,
    staleTime: Infinity,
  });
  const remoteSource = useMemo(
    () => path && { uri: apiUrl + path, headers: { Authorization: `Bearer ${token}` } },
    [apiUrl, path, token],
  );
  return queuedUri ?? remoteSource;
}

/** `scannedUri` is the temporary file of an unsaved scan. It is deleted on unmount. */
export function useReceiptPhoto(editor, scannedUri) {
  const ledger = useLedger();
  const [isRemoved, setIsRemoved] = useState(false);
  // `editor.transaction` goes stale if the upload finishes while the editor is open.
  const record = useRecords('transactions').find(({ id }) => id === editor.id);
  const savedSource = useSavedPhoto(record ?? editor.transaction);

  function queueUpload(transaction) {
    const name = randomUUID();
    const entry = createOutboxEntry(transaction, 'PUT', { queued_photo: name });
    return ledger.queue({ ...entry, photo: { name, uri: scannedUri } });
  }

  function queueDeletion(transaction) {
    const fields = { queued_photo: null, receipt_image_path: null };
    return ledger.queue(createOutboxEntry(transaction, 'DELETE', fields));
  }

  const registerUpload = useEffectEvent(() => editor.onSave('photo', queueUpload));
  useEffect(() => {
    if (!scannedUri) return undefined;
    registerUpload();
    return () => discardFile(scannedUri);
  }, [scannedUri]);

  function removePhoto() {
    editor.onSave('photo', scannedUri ? null : queueDeletion);
    setIsRemoved(true);
  }

  return { source: isRemoved ? null : (scannedUri ?? savedSource), removePhoto };
}
