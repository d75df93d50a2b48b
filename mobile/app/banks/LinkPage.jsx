/**
 * Plaid's Link in a WebView. Banks refuse to show their own login in one, so `onLeave` is called
 * when Link heads anywhere but Plaid, or fails to load.
 */
import { linkDestination } from '@quarterjar/rules/bank-link';
import { useEffect, useEffectEvent, useState } from 'react';
import { WebView } from 'react-native-webview';
import { TextButton } from '../../components/Button';
import { Loading } from '../../components/EmptyState';

export function LinkPage({ url, onDone, onLeave }) {
  const [place, setPlace] = useState('plaid');
  const moveOn = useEffectEvent(() => (place === 'done' ? onDone() : onLeave()));
  useEffect(() => {
    if (place !== 'plaid') moveOn();
  }, [place]);
  if (place !== 'plaid') return <Loading label="Connecting your bank" />;

  // One departure can raise several events. The first decides.
  const goTo = (destination) => setPlace((now) => (now === 'plaid' ? destination : now));
  const leave = () => goTo('elsewhere');

  function mayLoad(request) {
    // Android leaves `isTopFrame` out.
    if (request.isTopFrame === false) return true;
    const destination = linkDestination(request.url, url);
    goTo(destination);
    return destination === 'plaid';
  }

  return (
    <>
      <WebView
        source={{ uri: url }}
        // Otherwise the WebView itself would hand a bank app's address to the system.
        originWhitelist={['*']}
        startInLoadingState
        onShouldStartLoadWithRequest={mayLoad}
        onOpenWindow={leave}
        onError={leave}
        onHttpError={leave}
        onRenderProcessGone={leave}
        onContentProcessDidTerminate={leave}
      />
      <TextButton title="Continue in browser" icon="open-outline" onPress={leave} />
    </>
  );
}
