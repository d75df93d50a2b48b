import { rankTips } from '@quarterjar/rules/tips';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useKeptTips } from '../stores/tips';
import { useApi, useDeferredFigures, useLedgerState, useOnline } from './data';

const FRESH_FOR_MS = 60 * 60_000;

/** The tips of the student's campus, those for their biggest categories first. */
export function useTips() {
  const api = useApi();
  const online = useOnline();
  // The server answers for the campus that it knows of, which a queued change may be ahead of.
  const confirmed = useLedgerState((state) => state.profile);
  const { data, isLoading, refetch } = useQuery({
    queryKey: ['tips', confirmed.campus_id],
    queryFn: async () => (await api.get('/tips')).data,
    enabled: online && confirmed.student_mode,
    staleTime: FRESH_FOR_MS,
  });

  useEffect(() => {
    if (data) useKeptTips.setState({ tips: data });
  }, [data]);

  const known = useKeptTips((kept) => data ?? kept.tips);
  const ranked = useCallback(
    (book, today) => {
      const { student_mode: studentMode, campus_id: campusId } = book.profile;
      const own = known.filter((tip) => studentMode && tip.campus_id === campusId);
      return rankTips(own, book, today);
    },
    [known],
  );
  return { tips: useDeferredFigures(ranked), loading: isLoading, retry: refetch };
}
