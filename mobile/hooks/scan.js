/** State of the Scan screen: the camera, and the request that parses a photo. */
import { useMutation } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { discardFile } from '../services/localFiles';
import { choosePhoto, takePhoto } from '../services/photos';
import { toastError } from '../stores/toast';
import { useCapture } from './capture';
import { usePermission } from './permission';

/** Controls the CameraView that receives `viewProps`. */
export function useCamera() {
  const cameraRef = useRef(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return {
    isReady: hasStarted && !hasFailed,
    hasFailed,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    takePhoto: () => takePhoto(cameraRef.current),
    viewProps: {
      ref: cameraRef,
      enableTorch: isTorchOn,
      onCameraReady: () => setHasStarted(true),
      onMountError: () => setHasFailed(true),
    },
  };
}

/** `onDraft(draft, uri)` takes ownership of the file at `uri`. Other photos are deleted here. */
export function useReceiptScan(onDraft) {
  const [, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const granted = usePermission(requestPermission, getPermission);

  const draftUri = useRef(null);
  const capture = useCapture('receipt', (draft, uri) => {
    draftUri.current = uri;
    onDraft(draft, uri);
  });

  const { uri } = capture;
  useEffect(
    () => () => {
      if (uri && uri !== draftUri.current) discardFile(uri);
    },
    [uri],
  );

  const { mutate, isPending } = useMutation({ mutationFn: (getPhotoUri) => getPhotoUri() });

  function scanPhoto(getPhotoUri) {
    mutate(getPhotoUri, {
      onSuccess(photoUri) {
        if (photoUri) capture.read(photoUri);
      },
      onError: (error) => toastError(error),
    });
  }

  return {
    granted,
    capture,
    isPreparingPhoto: isPending,
    scanFromCamera: (camera) => scanPhoto(camera.takePhoto),
    scanFromLibrary: () => scanPhoto(choosePhoto),
  };
}
