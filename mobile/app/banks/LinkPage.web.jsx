/** In a browser, Plaid's Link opens in a tab of its own, which is closed when this screen goes. */
import { useCallback, useEffect, useRef } from 'react';
import { EmptyState } from '../../components/EmptyState';

export function LinkPage({ url }) {
  const tab = useRef(null);
  const open = useCallback(() => {
    tab.current?.close();
    tab.current = window.open(url);
  }, [url]);

  useEffect(() => {
    open();
    return () => tab.current?.close();
  }, [open]);

  return (
    <EmptyState
      icon="lock-closed"
      title="Finish in the Plaid tab"
      message="Sign in to your bank there. This page carries on by itself when you’re done."
      action="Open Plaid"
      onAction={open}
    />
  );
}
