/** One go at Plaid's Link. Only the server learns how it ended, so the phone keeps asking. */
import { APP_RETURN_URL } from '@quarterjar/rules/bank-link';
import { useMutation, useQuery } from '@tanstack/react-query';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useEffect, useEffectEvent } from 'react';
import { useApi, useLedger } from './data';

const POLL_MS = 1000;

const isFinal = (error) => error?.status < 500;

/** The server's answer: `{state}` while Link is unfinished, and then the bank. */
function useOutcome(linkId) {
  const api = useApi();
  const ledger = useLedger();
  return useQuery({
    queryKey: ['bank link', linkId],
    enabled: Boolean(linkId),
    gcTime: 0,
    async queryFn() {
      const answer = await api.post('/banks', { link_id: linkId });
      if (answer.id) await ledger.sync();
      return answer;
    },
    refetchInterval: ({ state: { data, error } }) =>
      (data?.id ?? data?.state ?? 'open') === 'open' && !isFinal(error) && POLL_MS,
    refetchIntervalInBackground: true,
  });
}

/** With a `bankId` it signs in to that bank again. `onLinked` is given the bank. */
export function useBankLink(bankId, onLinked) {
  const api = useApi();
  const { mutate: start, ...attempt } = useMutation({
    // Link cannot move from a WebView to the browser, so the browser gets a session of its own.
    async mutationFn(inBrowser) {
      const request = { bank_id: bankId, browser_sheet: inBrowser };
      const link = await api.post('/banks/link-token', request);
      if (inBrowser) await openAuthSessionAsync(link.url, APP_RETURN_URL);
      return link;
    },
  });
  useEffect(() => start(false), [start]);

  const { data: answer, error, refetch } = useOutcome(attempt.data?.id);
  const linked = answer?.status === 'active';
  const announce = useEffectEvent(() => onLinked(answer));
  useEffect(() => {
    if (linked) announce();
  }, [linked]);

  return {
    url: attempt.data?.url,
    inBrowser: attempt.variables,
    gaveUp: Boolean(answer) && answer.state !== 'open' && !linked,
    failure: attempt.error ?? (isFinal(error) ? error : null),
    /** A failed poll, which the next may mend. */
    hiccup: error,
    check: () => refetch({ cancelRefetch: false }),
    restart: () => start(attempt.variables),
    continueInBrowser: () => start(true),
  };
}
