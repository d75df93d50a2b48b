/** Fetches the student's whole history as CSV, and hands them the file. */
import { useMutation } from '@tanstack/react-query';
import { eraseSharedFiles, shareCsv } from '../services/sharing';
import { onSignOut } from '../stores/sessionEvents';
import { useApi } from './data';
import { useToday } from './today';

// As text, the file would lose the byte order mark by which Excel knows its encoding.
const AS_BYTES = { responseType: 'arraybuffer', timeout: 120_000 };

onSignOut(eraseSharedFiles);

export function useExport() {
  const api = useApi();
  const today = useToday();
  const download = useMutation({
    mutationFn: () => api.get('/transactions.csv', AS_BYTES),
    gcTime: 0,
  });

  // These callbacks are dropped if the screen has closed, so no share sheet opens over another.
  const exportAll = () =>
    new Promise((onSuccess, onError) => download.mutate(undefined, { onSuccess, onError })).then(
      (bytes) => shareCsv(`quarterjar-${today}.csv`, bytes),
    );
  return { exporting: download.isPending, exportAll };
}
