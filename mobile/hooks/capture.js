/** Sends a recording or a photo to be read into a draft. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { fileForm } from '../services/localFiles';
import { useApi } from './data';

// Longer than the server takes to give up on its own services, so that its message is the one shown.
const TIMEOUT_MS = 45_000;

const UPLOADS = {
  voice: { path: '/ai/parse-voice', field: 'audio', type: 'audio/mp4' },
  receipt: { path: '/ai/parse-receipt', field: 'image', type: 'image/jpeg' },
};

/** `read(uri)` ends in `onDraft(draft, uri)` or in `error`, unless it is cancelled or the screen closes. */
export function useCapture(source, onDraft) {
  const api = useApi();
  const request = useRef(null);
  useEffect(() => () => request.current?.abort(), []);

  const { mutate, reset, isPending, error, variables } = useMutation({
    async mutationFn(uri) {
      const { path, field, type } = UPLOADS[source];
      request.current = new AbortController();
      const { signal } = request.current;
      return api.post(path, await fileForm(field, uri, type), { signal, timeout: TIMEOUT_MS });
    },
  });
  const read = (uri) => mutate(uri, { onSuccess: (draft) => onDraft(draft, uri) });

  return {
    uri: variables,
    reading: isPending,
    error,
    read,
    retry: () => read(variables),
    cancel() {
      request.current?.abort();
      reset();
    },
  };
}
